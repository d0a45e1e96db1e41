import type { Vibration } from '@/domain/device';
import { wearWorkout } from '@/modules/wear-workout/wearWorkout';

type Stretch = { ms: number; strength: number };

const buzz = (ms: number, strength = 255): Stretch => ({ ms, strength });
const gap = (ms: number): Stretch => buzz(ms, 0);

// They differ in count and in length, so a motor with only one strength still tells them apart.
const PATTERNS: Record<Vibration, Stretch[]> = {
  work: [buzz(90), gap(70), buzz(90), gap(70), buzz(90)],
  switch: [buzz(200), gap(220), buzz(200)],
  rest: [buzz(600, 140)],
  finish: [buzz(120, 110), gap(120), buzz(120, 160), gap(120), buzz(120, 210), gap(120), buzz(700)],
};

export function vibrateWear(vibration: Vibration): void {
  const pattern = PATTERNS[vibration];
  const durations = pattern.map(({ ms }) => ms);
  const strengths = pattern.map(({ strength }) => strength);
  wearWorkout.vibrate(durations, strengths).catch(() => undefined);
}
