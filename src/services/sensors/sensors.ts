import type { WorkoutType } from '@/domain/health';
import type { Unsubscribe } from '@/runtime/ports';

/** The watch's exercise session: it measures, and keeps the app running with the wrist down. */
export type Sensors = {
  /** Prompts the first time only. False when refused or absent; the workout runs all the same. */
  requestAccess: () => Promise<boolean>;
  /** `title` is for the system's ongoing notice. It may come before access. None of these four throws. */
  start: (type: WorkoutType, title: string) => void;
  pause: () => void;
  resume: () => void;
  stop: () => void;
  onHeartRate: (listener: (bpm: number) => void) => Unsubscribe;
  /** Active kilocalories in all since `start`. */
  onEnergy: (listener: (totalKcal: number) => void) => Unsubscribe;
};
