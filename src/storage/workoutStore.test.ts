import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { COURSES, FREE_COURSE } from '@/data/courses';
import { DAY_MS, dayAt } from '@/domain/day';
import { countedDays, streakOf } from '@/domain/progress';

import appConfig from '../../app.config';
import { damaged, withOddValue } from '../../dev/simulation/damage';
import { START_WALL_MS } from '../../dev/simulation/hardware';
import { createWorld } from '../../dev/simulation/world';
import { longHistory, storeWorkouts } from '../../dev/standIns/sampleHistory';

const MONTH = 'onemat/history/2027-01';

async function phoneWith(workouts) {
  const world = createWorld();
  await storeWorkouts(world.phone.boot().storage, longHistory(START_WALL_MS, workouts));
  await world.phone.launch();
  return world;
}

test('damage to any stored value loses no record that it did not touch', async () => {
  const source = await phoneWith(6);
  await source.phone.start('phone', FREE_COURSE);
  await source.seconds(25);
  const spoilt = fc
    .constantFrom(...source.phone.disk)
    .chain(([key, text]) =>
      fc.tuple(fc.constant(key), fc.oneof(damaged(text), withOddValue(text), fc.json())),
    );

  const keepsGoodRecords = fc.asyncProperty(spoilt, async ([key, text]) => {
    const { phone } = createWorld();
    for (const entry of [...source.phone.disk, [key, text]]) phone.disk.set(...entry);
    const lines = [...phone.disk]
      .filter(([name]) => name !== 'onemat/steps')
      .flatMap(([, value]) => value.split('\n'));
    const originals = [...source.phone.disk.values()].flatMap((value) => value.split('\n').slice(1));
    const intactIds = lines
      .filter((line) => originals.includes(line))
      .map((line) => /"id":"([^"]+)"/.exec(line)[1]);
    await phone.launch();

    const { sessions, workout, troubles } = phone.screen();
    const isNewer = Number(/^{"version":(\d+),"count":\d+}\n/.exec(text)?.[1]) > 1;
    if (!isNewer)
      expect([...sessions.map(({ id }) => id), workout?.id]).toEqual(expect.arrayContaining(intactIds));
    if (troubles.includes('dataSetAside')) expect([...phone.disk.values()]).toContain(text);
    await phone.launch();
    expect(phone.screen().troubles).toEqual([]);
  });
  await fc.assert(keepsGoodRecords, { seed: 11, numRuns: 1000 });
});

test('an open workout whose steps are lost, and that no longer fits its course, is kept at its length', async () => {
  const { phone, seconds } = await phoneWith(0);
  await phone.start('phone', { ...FREE_COURSE, steps: [{ kind: 'work', moveId: 'squat', seconds: 300 }] });
  await seconds(95);
  phone.kill();
  phone.disk.set('onemat/steps', 'garbage');
  await phone.launch();
  expect(phone.screen().workout).toMatchObject({ activeSec: 95, steps: FREE_COURSE.steps });
});

test('on a full disk the workout goes on, says so, tells nobody else, and is saved once there is room', async () => {
  const { phone, seconds, health } = await phoneWith(0);
  await phone.start();
  await seconds(10);
  phone.faults.failsWrite = () => true;
  await seconds(20);
  expect(phone.screen()).toMatchObject({
    troubles: ['saveFailing'],
    workout: { running: true, activeSec: 30 },
  });
  await seconds(60);
  expect(health.records.entries).toEqual([]);
  phone.faults.failsWrite = () => false;
  await seconds(3);
  expect(phone.screen().troubles).toEqual([]);
  await phone.launch();
  expect(phone.screen()).toMatchObject({ workout: null, sessions: [{ activeSec: 90, health: 'written' }] });
});

test('a month that cannot be read is reported and never overwritten, and a new workout waits beside it', async () => {
  const { phone, seconds } = await phoneWith(3);
  const before = phone.disk.get(MONTH);
  phone.faults.failsRead = (key) => key === MONTH;
  await phone.launch();
  expect(phone.screen().troubles).toEqual(['readFailed']);
  await phone.start();
  await seconds(90);
  await phone.launch();
  expect([phone.disk.get(MONTH), phone.screen().sessions.length]).toEqual([before, 1]);
  phone.faults.failsRead = () => false;
  await seconds(6);
  expect([phone.screen().troubles, phone.screen().sessions.length, [...phone.disk.keys()]]).toEqual([
    [],
    4,
    [MONTH],
  ]);
});

test('deleting a workout of an older month reaches that month’s digest', async () => {
  const { phone } = await phoneWith(1);
  phone.faults.wallOffsetMs += 90 * DAY_MS;
  await phone.launch();
  expect(phone.screen()).toMatchObject({
    sessions: [],
    digests: [{ month: '2027-01', days: [expect.any(Number)] }],
  });
  await phone.runtime().loadMonths(() => true);
  await phone.act({ type: 'delete', id: phone.screen().sessions[0].id });
  await phone.launch();
  expect(phone.screen().digests).toMatchObject([{ days: [], courseIds: [] }]);
});

describe('with 10,000 workouts', async () => {
  const { phone, seconds } = await phoneWith(10_000);

  test('a launch reads a few keys and still knows the whole streak', async () => {
    const read = [];
    phone.faults.failsRead = (key) => !read.push(key);
    await phone.launch();
    const { sessions, digests } = phone.screen();
    expect(streakOf(countedDays(sessions, digests), dayAt(START_WALL_MS, 0))).toBe(3334);
    expect(read.length).toBeLessThanOrEqual(5);
  });

  test('the longest course plays, with one write of at most 1 KB a second', async () => {
    const sizes = [];
    await phone.start('phone', COURSES.toSorted((a, b) => b.steps.length - a.steps.length)[0]);
    const stop = phone.on((happening) => happening.type === 'stored' && sizes.push(happening.text.length));
    await seconds(500);
    stop();
    await seconds(400);
    expect(sizes).toHaveLength(500);
    expect(Math.max(...sizes)).toBeLessThanOrEqual(1024);
    expect(phone.screen().sessions[0]).toMatchObject({ kind: 'completed', health: 'written' });
  });

  test('a workout takes about 400 bytes, and nothing nears Android’s limits', () => {
    const sizes = [...phone.disk.values()].map((text) => text.length);
    const total = sizes.reduce((sum, size) => sum + size);
    const [, { megabytes }] = appConfig.plugins.find(([name]) => name.includes('withStorageSize'));
    expect(total / 10_000).toBeLessThan(460);
    expect(total).toBeLessThan((megabytes * 1e6) / 4);
    expect(Math.max(...sizes)).toBeLessThan(2e6 / 4);
  });
});
