import { beforeEach, expect, test } from 'vitest';

import { FREE_COURSE } from '@/data/courses';

import { installPhoneApp } from '../../dev/simulation/phoneApp';
import { createWorld } from '../../dev/simulation/world';

import { acceptNotice } from './settings';
import { settingsChanged } from './slices';
import { count } from './usage';
import { startCourse, tap } from './workoutCommands';

let phone, seconds, app, store;
beforeEach(async () => {
  const world = createWorld();
  ({ phone, seconds } = world);
  app = installPhoneApp(world);
  store = await app.launch();
});

const names = () => app.usage.received.map(({ name }) => name);

test('nothing is counted before the notice, and only names and counts after it', async () => {
  app.crash(new Error('early'));
  store.dispatch(acceptNotice());
  await store.dispatch(startCourse(FREE_COURSE, 'phone'));
  store.dispatch(tap('savePartial'));
  app.crash(new TypeError('heart rate 132'));
  app.crash(Object.assign(new Error(), { name: 'Secret' }));
  await seconds(2);
  expect(app.usage.received).toEqual(
    ['app_opened', 'workout_started_phone', 'workout_partial', 'crash_TypeError', 'crash_other'].map(
      (name) => ({ name, count: 1 }),
    ),
  );
});

test.each(['fails', 'slow'])('while the sink %s, the newest 500 wait, also across a launch', async (mode) => {
  app.usage.mode = mode;
  store.dispatch(acceptNotice());
  for (let index = 0; index < 520; index += 1) store.dispatch(count('paywall_shown'));
  await seconds(30);
  app.usage.mode = 'works';
  await app.launch();
  await seconds(2);
  expect(names()).toEqual([...Array(499).fill('paywall_shown'), 'app_opened']);
});

test('switching it off clears the queue, and nothing is queued or flushed again', async () => {
  store.dispatch(acceptNotice());
  store.dispatch(settingsChanged({ shareUsage: false }));
  await store.dispatch(startCourse(FREE_COURSE, 'phone'));
  app.crash(new Error());
  await seconds(30);
  await app.launch();
  await seconds(30);
  expect([app.usage.flushes, phone.disk.has('onemat/usage')]).toEqual([0, false]);
});

test.each([
  [
    'damaged',
    () => phone.disk.set('onemat/settings', phone.disk.get('onemat/settings').replace('false', 'fals')),
  ],
  ['unreadable', () => (phone.faults.failsRead = (key) => key === 'onemat/settings')],
])('a no that is %s does not turn into a yes', async (_, spoil) => {
  store.dispatch(acceptNotice());
  store.dispatch(settingsChanged({ shareUsage: false }));
  await seconds(0);
  spoil();
  store = await app.launch();
  expect(store.getState().settings.shareUsage).toBe(false);
});
