import fc from 'fast-check';
import { expect, test } from 'vitest';

import { COURSES, FREE_COURSE } from '@/data/courses';
import { DAY_MS } from '@/domain/day';

import { installPhoneApp } from '../../dev/simulation/phoneApp';
import { createWorld } from '../../dev/simulation/world';

import { purchase } from './access';
import { selectDaysThisWeek, selectStreak, selectSuggestion } from './selectors';
import { startCourse, tap } from './workoutCommands';

const HOUR_MS = 3_600_000;
const ZONES = [
  'Australia/Sydney',
  'America/New_York',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

const localTime = (timeZone, wallMs) => new Date(wallMs).toLocaleString('sv', { timeZone });
const offsetIn = (timeZone) => {
  const byQuarter = new Map();
  return (wallMs) => {
    const quarter = wallMs - (wallMs % 900_000);
    if (!byQuarter.has(quarter))
      byQuarter.set(quarter, (Date.parse(`${localTime(timeZone, quarter)}Z`) - quarter) / 60_000);
    return byQuarter.get(quarter);
  };
};

async function phoneIn(timeZone) {
  const world = createWorld();
  const store = await installPhoneApp(world).launch();
  const { faults, wallMs } = world.phone;
  const goTo = (instant, zone = timeZone) => {
    faults.wallOffsetMs += instant - wallMs();
    faults.utcOffsetMinutes = offsetIn(zone);
    return world.seconds(1);
  };
  const train = async (length, course = FREE_COURSE) => {
    await store.dispatch(startCourse(course, 'phone'));
    await world.seconds(length);
    store.dispatch(tap('savePartial'));
  };
  return { store, goTo, train, wallMs, read: (selector) => selector(store.getState()) };
}

test.each([
  ['Australia/Sydney', '2027-04-02'],
  ['Australia/Sydney', '2027-10-01'],
  ['America/New_York', '2027-03-12'],
  ['America/New_York', '2027-11-05'],
])('in %s the streak grows by one each day across the clock change after %s', async (zone, firstDate) => {
  for (const time of ['00:10', '23:50']) {
    const { goTo, train, read } = await phoneIn(zone);
    for (let day = 0; day < 5; day += 1) {
      const asIfUtc = Date.parse(`${firstDate}T${time}Z`) + day * DAY_MS;
      const roughly = asIfUtc - offsetIn(zone)(asIfUtc) * 60_000;
      await goTo(asIfUtc - offsetIn(zone)(roughly) * 60_000);
      await train(60);
      expect(read(selectStreak)).toBe(day + 1);
    }
  }
});

test('streak and week agree with the calendar on the wall, wherever and whenever the workouts were', async () => {
  const moment = fc.record({ hours: fc.noBias(fc.nat(9 * 24)), zone: fc.constantFrom(...ZONES) });
  const workouts = fc.array(fc.tuple(moment, fc.constantFrom(59, 60, 61)), { maxLength: 14, size: 'max' });
  const shifted = (date, days) => new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
  const mondayOf = (date) => (new Date(date).getUTCDay() === 1 ? date : mondayOf(shifted(date, -1)));

  const agrees = fc.asyncProperty(
    fc.constantFrom('2027-03-10', '2027-03-30', '2027-12-27'),
    workouts,
    moment,
    async (from, done, now) => {
      const { goTo, train, read, wallMs } = await phoneIn('UTC');
      const dates = new Set();
      for (const [{ hours, zone }, length] of done) {
        await goTo(Date.parse(from) + hours * HOUR_MS - 30_000, zone);
        await train(length);
        if (length >= 60) dates.add(localTime(zone, wallMs()).slice(0, 10));
      }
      await goTo(Date.parse(from) + now.hours * HOUR_MS + 120_000, now.zone);
      const today = localTime(now.zone, wallMs()).slice(0, 10);
      const runFrom = (date, step) => (dates.has(date) ? 1 + runFrom(shifted(date, step), step) : 0);

      expect(read(selectStreak)).toBe(
        runFrom(shifted(today, -1), -1) + Number(dates.has(today)) + runFrom(shifted(today, 1), 1),
      );
      expect(read(selectDaysThisWeek)).toBe(
        [...dates].filter((date) => mondayOf(date) === mondayOf(today)).length,
      );
    },
  );
  await fc.assert(agrees, { seed: 5, numRuns: 40 });
});

test('a day trained in Sydney stays in the streak after flying back into yesterday', async () => {
  const { goTo, train, read } = await phoneIn('Australia/Sydney');
  for (const morning of ['2027-01-10T20:00Z', '2027-01-11T20:00Z']) {
    await goTo(Date.parse(morning));
    await train(60);
  }
  await goTo(Date.parse('2027-01-12T05:00Z'), 'Pacific/Pago_Pago');
  expect(read(selectStreak)).toBe(2);
});

test('the suggestion is the free course, then the stalest of the last category, and never a locked one', async () => {
  const { store, goTo, train, read, wallMs } = await phoneIn('UTC');
  const upper = COURSES.filter((course) => course.category === 'upper').reverse();
  await store.dispatch(purchase('monthly'));
  expect(read(selectSuggestion)).toBe(FREE_COURSE);
  for (const course of upper) await train(2, course);
  expect(read(selectSuggestion)).toBe(upper[0]);
  await goTo(wallMs() + 31 * DAY_MS);
  expect(read(selectSuggestion)).toBe(FREE_COURSE);
});
