import { DAY_MS, dayAt } from '@/domain/day';

import { foregrounded, momentChanged } from './slices';
import type { Wiring } from './wiring';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const LOOK_EVERY_MS = 1000;

/** Keeps the date, the hour and the language current, so that open screens move to a new day by themselves. */
export function followMoment({ services: { clock, locale, lifecycle }, dispatch, getState }: Wiring): void {
  function look(localeTag = getState().moment.localeTag): void {
    const wallMs = clock.wallMs();
    const offset = clock.utcOffsetMinutes(wallMs);
    const hour = Math.floor(((wallMs + offset * MINUTE_MS) % DAY_MS) / HOUR_MS);
    const known = getState().moment;
    if (Math.abs(wallMs - known.wallMs) < MINUTE_MS && hour === known.hour && localeTag === known.localeTag)
      return;
    dispatch(momentChanged({ wallMs, today: dayAt(wallMs, offset), hour, localeTag }));
  }

  function keepLooking(): void {
    look();
    clock.timeouts.after(LOOK_EVERY_MS, keepLooking);
  }

  look(locale.tag());
  keepLooking();
  locale.onChange(() => look(locale.tag()));
  lifecycle.onForeground(() => {
    look();
    dispatch(foregrounded());
  });
}
