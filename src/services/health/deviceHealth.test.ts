import { describe, expect, it } from 'vitest';

import { HealthConnectDouble } from '../../../dev/doubles/healthConnect';
import { HealthKitDouble } from '../../../dev/doubles/healthKit';
import { androidHealth, iosHealth } from '../../../dev/doubles/launch';
import { ReactNativeDouble } from '../../../dev/doubles/reactNative';

import { absentHealth } from './absentHealth';

const end = Date.UTC(2027, 0, 7, 21, 8);
const entry = {
  id: 'a',
  version: 1,
  type: 'mixedCardio',
  start: end - 480_000,
  end,
  kcal: 30,
  durationSec: 480,
};

describe('HealthKit', () => {
  async function asked(changes = {}) {
    const kit = Object.assign(new HealthKitDouble(), changes);
    const health = await iosHealth(kit);
    await health.requestAccess();
    return { kit, health };
  }

  it.each([
    ['mixedCardio', 73],
    ['functionalStrength', 20],
  ])('keeps one %s workout and one energy sample through a rewrite', async (type, activity) => {
    const { kit, health } = await asked();
    await health.writeWorkout({ ...entry, type });
    await health.writeWorkout({ ...entry, type, version: 2, kcal: 41 });
    expect(kit.samples).toMatchObject([
      { type: 'HKQuantityTypeIdentifierActiveEnergyBurned', kcal: 41 },
      { type: 'HKWorkoutTypeIdentifier', activity, kcal: 41 },
    ]);
  });

  it('saves the workout when only calories are refused', async () => {
    const { kit, health } = await asked({ userAllows: (type) => !type.includes('Energy') });
    await health.writeWorkout(entry);
    expect(kit.samples).toMatchObject([{ type: 'HKWorkoutTypeIdentifier' }]);
  });

  it('has no weight while the phone is locked', async () => {
    const { health } = await asked({ weightKg: 70, locked: true });
    expect(await health.getBodyWeightKg()).toBeNull();
  });

  it('opens the Health app for settings', async () => {
    const system = new ReactNativeDouble();
    await (await iosHealth(new HealthKitDouble(), system)).openSettings();
    expect(system.openedUrls).toEqual(['x-apple-health://']);
  });
});

describe('Health Connect', () => {
  async function asked(changes = {}) {
    const connect = Object.assign(new HealthConnectDouble(), changes);
    const system = new ReactNativeDouble();
    const disk = new Map();
    const health = await androidHealth(connect, system, disk);
    await health.requestAccess();
    return { connect, system, health, relaunch: () => androidHealth(connect, system, disk) };
  }

  it.each([
    ['mixedCardio', 36],
    ['functionalStrength', 13],
  ])('keeps one %s session and one energy record through a rewrite', async (type, exerciseType) => {
    const { connect, health, relaunch } = await asked();
    await health.writeWorkout({ ...entry, type });
    await (await relaunch()).writeWorkout({ ...entry, type, version: 2, kcal: 41 });
    expect(connect.records).toMatchObject([
      { recordType: 'ActiveCaloriesBurned', energy: { value: 41, unit: 'kilocalories' } },
      { recordType: 'ExerciseSession', exerciseType, startTime: '2027-01-07T21:00:00.000Z' },
    ]);
  });

  it('saves the workout when only calories are refused', async () => {
    const { connect, health } = await asked({ userAllows: (type) => type === 'ExerciseSession' });
    await health.writeWorkout(entry);
    expect(connect.records).toMatchObject([{ recordType: 'ExerciseSession' }]);
  });

  it('remembers a refusal after a relaunch', async () => {
    const { relaunch } = await asked({ userAllows: () => false });
    expect(await (await relaunch()).getAccess()).toBe('denied');
  });

  it('sees access taken away in the system settings', async () => {
    const { connect, health } = await asked();
    connect.granted = [];
    expect(await health.getAccess()).toBe('denied');
  });

  it('reads the newest weight, and none from the background', async () => {
    const { connect, health } = await asked({ weightsKg: [80, 74, 71] });
    expect(await health.getBodyWeightKg()).toBe(71);
    connect.inBackground = true;
    expect(await health.getBodyWeightKg()).toBeNull();
  });

  it('opens its settings, or its Play page when it needs installing', async () => {
    const { connect, system, health } = await asked();
    await health.openSettings();
    expect([connect.settingsOpened, system.openedUrls]).toEqual([1, []]);
    connect.sdkStatus = 2;
    await health.openSettings();
    expect(await health.getAccess()).toBe('unavailable');
    expect(system.openedUrls).toEqual([expect.stringContaining('id=com.google.android.apps.healthdata')]);
  });
});

it('Wear OS has no store, and refuses a write so that the phone makes it', async () => {
  expect(await absentHealth.getAccess()).toBe('unavailable');
  expect(await absentHealth.requestAccess()).toBe('unavailable');
  expect(await absentHealth.getBodyWeightKg()).toBeNull();
  await expect(absentHealth.writeWorkout(entry)).rejects.toThrow('no health store');
});
