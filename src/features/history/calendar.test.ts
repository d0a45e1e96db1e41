import { afterEach, expect, test, vi } from 'vitest';

import { DAY_MS } from '@/domain/day';

import { monthStart, weeksOfMonth } from './calendar';

const day = (date) => Date.parse(date) / DAY_MS;
const dates = (week) => week.map((each) => each && new Date(each * DAY_MS).getUTCDate());

afterEach(() => vi.unstubAllEnvs());

test.each(['UTC', 'Australia/Sydney', 'America/Santiago', 'Pacific/Apia'])(
  'in %s, weeks run from Monday to Sunday',
  (zone) => {
    vi.stubEnv('TZ', zone);
    const weeks = weeksOfMonth(day('2027-08-31')).map(dates);
    expect(weeks[0]).toEqual([null, null, null, null, null, null, 1]);
    expect(weeks[5]).toEqual([30, 31, null, null, null, null, null]);
    expect(weeksOfMonth(day('2027-02-01'))).toHaveLength(4);
    expect(monthStart(day('2027-01-31'), -1)).toBe(day('2026-12-01'));
  },
);
