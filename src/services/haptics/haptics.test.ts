import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { onWearOs } from '../../../dev/doubles/launch';
import { loadOver } from '../../../dev/doubles/loadOver';
import { ReactNativeDouble } from '../../../dev/doubles/reactNative';
import { WearWorkoutDouble } from '../../../dev/doubles/wearWorkout';

const VIBRATIONS = ['work', 'switch', 'rest', 'finish'];
// As expo-haptics plays them on Android.
const BEATS = { heavy: 1, success: 2, warning: 2, error: 3 };

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

async function launchPhone() {
  const motor = { beats: 0, broken: false };
  async function play(kind) {
    motor.beats += BEATS[kind];
    if (motor.broken) throw new Error('Haptics are unavailable');
  }
  const haptics = {
    impactAsync: play,
    notificationAsync: play,
    ImpactFeedbackStyle: { Heavy: 'heavy' },
    NotificationFeedbackType: { Success: 'success', Warning: 'warning', Error: 'error' },
  };
  const { vibratePhone } = await loadOver({ 'expo-haptics': haptics }, () => import('./phoneHaptics'));
  return { motor, vibratePhone };
}

it('the phone gives each vibration its own number of beats', async () => {
  const { motor, vibratePhone } = await launchPhone();
  const beats = [];
  for (const vibration of VIBRATIONS) {
    motor.beats = 0;
    vibratePhone(vibration);
    await vi.runAllTimersAsync();
    beats.push(motor.beats);
  }
  expect(beats).toEqual([3, 2, 1, 6]);
});

it('the phone survives a failing motor, and drops beats that a locked screen held back', async () => {
  const { motor, vibratePhone } = await launchPhone();
  motor.broken = true;
  vibratePhone('finish');
  vi.setSystemTime(Date.now() + 60_000);
  await vi.runAllTimersAsync();
  expect(motor.beats).toBe(2);
});

it('the watch gives each vibration its own number of beats', async () => {
  const system = new ReactNativeDouble();
  const watch = new WearWorkoutDouble(system);
  const { vibrateWear } = await onWearOs(watch, system, () => import('./wearHaptics'));
  VIBRATIONS.forEach(vibrateWear);
  expect(watch.vibrations.map(({ strengths }) => strengths.filter(Boolean).length)).toEqual([3, 2, 1, 4]);
});
