import type { Category } from './course';

export type HealthAccess = 'unavailable' | 'notAsked' | 'denied' | 'granted';

export type WorkoutType = 'functionalStrength' | 'mixedCardio';

/** One entry of the health store. A write replaces the entry with the same id and a lower or equal version. */
export type HealthEntry = {
  id: string;
  version: number;
  type: WorkoutType;
  /** Epoch milliseconds. The stores cannot record pauses, so `start` is `end` less the duration. */
  start: number;
  end: number;
  kcal: number;
  durationSec: number;
};

export function workoutTypeOf(category: Category): WorkoutType {
  return category === 'cardio' ? 'mixedCardio' : 'functionalStrength';
}
