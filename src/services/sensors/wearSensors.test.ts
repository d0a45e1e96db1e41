import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { onWearOs } from '../../../dev/doubles/launch';
import { ReactNativeDouble } from '../../../dev/doubles/reactNative';
import { WearWorkoutDouble } from '../../../dev/doubles/wearWorkout';

const pass = (ms = 1000) => vi.advanceTimersByTimeAsync(ms);
const beat = (bpm, status = 'ACCURACY_HIGH') => ({ bpm, status });

let system, watch, sensors, pulses, heartRates, energies;

beforeEach(async () => {
  vi.useFakeTimers();
  system = new ReactNativeDouble();
  watch = new WearWorkoutDouble(system);
  const adapter = await onWearOs(watch, system, () => import('./wearSensors'));
  sensors = adapter.createWearSensors();
  [pulses, heartRates, energies] = [0, [], []];
  adapter.onWearPulse(() => (pulses += 1));
  sensors.onHeartRate((bpm) => heartRates.push(bpm));
  sensors.onEnergy((kcal) => energies.push(kcal));
});
afterEach(() => vi.useRealTimers());

async function begin(type = 'functionalStrength') {
  await sensors.requestAccess();
  sensors.start(type, 'ゼロから再開');
  await pass();
}

async function pulsesIn(ms) {
  pulses = 0;
  await pass(ms);
  return pulses;
}

describe('permissions', () => {
  it.each([
    [30, ['BODY_SENSORS', 'ACTIVITY_RECOGNITION']],
    [35, ['BODY_SENSORS', 'ACTIVITY_RECOGNITION', 'POST_NOTIFICATIONS']],
    [36, ['health.READ_HEART_RATE', 'ACTIVITY_RECOGNITION', 'POST_NOTIFICATIONS']],
  ])('are asked once on API %i, even after a refusal', async (level, names) => {
    system.exports.Platform.Version = level;
    watch.userAllows = () => false;
    expect([await sensors.requestAccess(), await sensors.requestAccess()]).toEqual([false, false]);
    expect(watch.prompts).toEqual([names.map((name) => `android.permission.${name}`)]);
  });

  it('give calories when only heart rate is refused', async () => {
    watch.userAllows = (name) => !name.endsWith('BODY_SENSORS');
    await begin();
    expect(watch.exercise).toMatchObject({ heartRate: false, calories: true });
  });
});

describe('the pulse', () => {
  it('beats four times a second through the longest course with the wrist down', async () => {
    await begin();
    system.become('background');
    expect(await pulsesIn(900_000)).toBe(3600);
    expect(watch.notificationTitle).toBe('ゼロから再開');
    sensors.stop();
    expect(await pulsesIn(5000)).toBe(0);
    expect([watch.notificationTitle, watch.exercise]).toEqual([null, null]);
  });

  it.each([
    ['the sensors are refused', { userAllows: () => false }],
    ['Health Services is absent', { healthServices: 'absent' }],
    ['Health Services hangs', { healthServices: 'hanging' }],
    ['the watch has no fitting exercise', { exerciseTypes: [] }],
    ['another app is measuring', { otherAppMeasures: true }],
  ])('runs and stops with nothing measured when %s', async (_case, changes) => {
    Object.assign(watch, changes);
    await begin();
    system.become('background');
    expect([await pulsesIn(10_000), watch.exercise]).toEqual([40, null]);
    sensors.stop();
    expect(await pulsesIn(1000)).toBe(0);
  });

  it('lets the watch sleep a minute into a pause, and returns on a resume from the phone', async () => {
    await begin();
    system.become('background');
    sensors.pause();
    expect(await pulsesIn(300_000)).toBe(240);
    sensors.resume();
    expect(await pulsesIn(120_000)).toBe(480);
  });
});

describe('the exercise', () => {
  it('starts in full once the screen is up, when the phone got there first', async () => {
    system.become('background');
    const access = sensors.requestAccess();
    sensors.start('mixedCardio', 'Cardio');
    await pass();
    system.become('active');
    expect(await pulsesIn(1000)).toBe(4);
    expect(await access).toBe(true);
    expect(watch.exercise).toMatchObject({ type: 'HIGH_INTENSITY_INTERVAL_TRAINING', heartRate: true });
  });

  it('is not started by a stray pause or resume', async () => {
    await sensors.requestAccess();
    sensors.stop();
    sensors.pause();
    sensors.resume();
    expect([await pulsesIn(1000), watch.exercise]).toEqual([0, null]);
  });

  it('falls back to a plain workout', async () => {
    watch.exerciseTypes = ['RUNNING', 'WORKOUT'];
    await begin();
    expect(watch.exercise.type).toBe('WORKOUT');
  });

  it('ends up as last asked when taps outrun Health Services', async () => {
    await sensors.requestAccess();
    sensors.start('mixedCardio', 'First');
    sensors.stop();
    sensors.start('functionalStrength', 'Second');
    sensors.pause();
    await pass();
    expect(watch.exercise).toMatchObject({ type: 'CALISTHENICS', paused: true });
    expect(watch.notificationTitle).toBe('Second');
  });

  it('takes nothing from the exercise that a kill left behind', async () => {
    watch.exercise = { type: 'WORKOUT', heartRate: true, calories: true, paused: false };
    await sensors.requestAccess();
    sensors.start('functionalStrength', 'Again');
    watch.read({ totalKcal: 40 });
    await pass();
    watch.read({ ended: true, totalKcal: 41, heartRates: [beat(150)] });
    await pass();
    expect([energies, heartRates, watch.exercise.type]).toEqual([[], [], 'CALISTHENICS']);
  });
});

describe('readings', () => {
  it('give the newest heart rate of a batch that can be trusted', async () => {
    await begin();
    watch.read({ heartRates: [beat(90), beat(97.6), beat(0), beat(210, 'UNRELIABLE')] });
    watch.read({ heartRates: [beat(70, 'NO_CONTACT')] });
    watch.read({ heartRates: [beat(101, null)] });
    await pass();
    expect(heartRates).toEqual([98, 101]);
  });

  it('leave out resting burn for the time played, and never fall', async () => {
    await begin();
    await pass(179_000);
    sensors.pause();
    await pass(600_000);
    sensors.resume();
    await pass(180_000);
    watch.read({ totalKcal: 30 });
    await pass(60_000);
    watch.read({ totalKcal: 30 });
    await pass();
    expect(energies).toEqual([expect.closeTo(23.5, 1), expect.closeTo(23.5, 1)]);
  });
});
