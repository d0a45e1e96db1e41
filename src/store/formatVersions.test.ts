import { expect, test } from 'vitest';

import { openWatchSetupFile } from '@/storage/smallFiles';

import version1 from '../../dev/fixtures/formatVersion1.json';
import { installPhoneApp } from '../../dev/simulation/phoneApp';
import { createWorld } from '../../dev/simulation/world';

import { selectCountedDays, selectPlan } from './selectors';
import { loadSessionsOn } from './workoutCommands';

// The fixture is what a released app wrote. It is never edited: a later format adds its own.
test('all that version 1 stored on a phone and a watch opens whole', async () => {
  const world = createWorld();
  for (const [device, files] of Object.entries(version1)) {
    for (const [key, lines] of Object.entries(files)) world[device].disk.set(key, lines.join('\n'));
    world[device].faults.wallOffsetMs = 3_600_000;
  }
  await world.watch.launch();
  const [watchSetup] = await openWatchSetupFile(world.watch.runtime().shelf).read();
  const app = installPhoneApp(world);
  app.appStore.setMode('fails');
  const store = await app.launch();
  const days = [...selectCountedDays(store.getState())].sort();
  await store.dispatch(loadSessionsOn(days[0]));
  const { workouts, settings, usage } = store.getState();

  expect(days).toEqual([20775, 20824, 20825]);
  expect(workouts.sessions).toMatchObject([
    { kind: 'partial', device: 'watch', activeSec: 75 },
    {
      kind: 'completed',
      device: 'watch',
      activeSec: 440,
      skipped: ['march_in_place'],
      measured: true,
      bpm: 106,
    },
    { kind: 'completed', device: 'phone', activeSec: 480, kcal: 28.9, health: 'written' },
  ]);
  expect(workouts.workout).toMatchObject({ courseId: 'desk_break', activeSec: 52, running: false });
  expect(settings).toMatchObject({
    voiceLang: 'ja',
    musicOn: false,
    musicVolume: 0.35,
    vibrationOn: false,
    weeklyGoalDays: 5,
  });
  expect(selectPlan(store.getState())).toBe('yearly');
  expect(usage.map(({ name }) => name)).toEqual(['app_opened', 'workout_started_phone', 'app_opened']);
  expect(watchSetup).toMatchObject({ courseId: 'restart_from_zero', vibrationOn: false, weightKg: 62 });
  expect([workouts.troubles, world.watch.screen().troubles]).toEqual([[], []]);
});
