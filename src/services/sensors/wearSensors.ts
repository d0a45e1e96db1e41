import { AppState } from 'react-native';

import type { WorkoutType } from '@/domain/health';
import { wearWorkout, type WearWorkoutEvents } from '@/modules/wear-workout/wearWorkout';
import type { Unsubscribe } from '@/runtime/ports';

import { startActiveEnergy, type ActiveEnergy } from './activeEnergy';
import type { Sensors } from './sensors';
import { allowedSensors, askForSensorsOnce } from './wearPermissions';

const PULSE_MS = 250;
// Twice the longest course; then just long enough to save and to tell the phone, since a pause can last a day.
const AWAKE_MS = { running: 30 * 60_000, paused: 60_000, stopped: 10_000 };
const EXERCISE_TYPES: Record<WorkoutType, string[]> = {
  functionalStrength: ['CALISTHENICS', 'WORKOUT'],
  mixedCardio: ['HIGH_INTENSITY_INTERVAL_TRAINING', 'WORKOUT'],
};
const UNTRUSTED: (string | null)[] = ['NO_CONTACT', 'UNRELIABLE'];

/** `energy` is there once Health Services measures this workout. */
type Workout = { type: WorkoutType; title: string; paused: boolean; energy?: ActiveEnergy };

function listen<Name extends keyof WearWorkoutEvents>(
  name: Name,
  listener: (event: WearWorkoutEvents[Name]) => void,
): Unsubscribe {
  const subscription = wearWorkout.addListener(name, listener);
  return () => subscription.remove();
}

/** Beats from `start` to `stop`, also while the wrist is down and JavaScript's timers stand still. */
export function onWearPulse(listener: () => void): Unsubscribe {
  return listen('onPulse', () => listener());
}

async function startMeasuring({ type }: Workout): Promise<ActiveEnergy | undefined> {
  const { heartRate, calories } = await allowedSensors();
  if (!heartRate && !calories) return undefined;
  const owner = await wearWorkout.getExerciseOwner();
  // The watch measures one exercise at a time, and starting ours would end another app's recording.
  if (owner === 'otherApp') return undefined;
  // Left by a kill. Its totals are in the saved workout already.
  if (owner === 'thisApp') await wearWorkout.endExercise();
  await wearWorkout.startExercise(EXERCISE_TYPES[type], heartRate, calories);
  return startActiveEnergy();
}

async function measure(workout: Workout): Promise<void> {
  workout.energy ??= await startMeasuring(workout);
  if (!workout.energy) return;
  workout.energy.setPaused(workout.paused);
  await (workout.paused ? wearWorkout.pauseExercise() : wearWorkout.resumeExercise());
}

export function createWearSensors(): Sensors {
  let current: Workout | null = null;
  let exerciseCalls: Promise<unknown> = Promise.resolve();

  // In order, and apart from the service: the workout must go on even if Health Services fails or hangs.
  function inTurn(call: () => Promise<void>): void {
    exerciseCalls = Promise.allSettled([exerciseCalls.then(call)]);
  }

  /** Safe to repeat, so it also makes up for a start that was refused. */
  function apply(): void {
    const workout = current;
    if (!workout) return;
    void Promise.allSettled([
      wearWorkout.stayAwake(workout.paused ? AWAKE_MS.paused : AWAKE_MS.running),
      wearWorkout.startService(workout.title, PULSE_MS),
    ]);
    inTurn(() => measure(workout));
  }

  function setPaused(paused: boolean): void {
    if (current) current.paused = paused;
    apply();
  }

  AppState.addEventListener('change', (state) => {
    if (state === 'active') apply();
  });

  return {
    async requestAccess() {
      await askForSensorsOnce();
      apply();
      const { heartRate, calories } = await allowedSensors();
      return heartRate || calories;
    },
    start(type, title) {
      current = { type, title, paused: false };
      apply();
    },
    pause: () => setPaused(true),
    resume: () => setPaused(false),
    stop() {
      const workout = current;
      if (!workout) return;
      current = null;
      void Promise.allSettled([wearWorkout.stayAwake(AWAKE_MS.stopped), wearWorkout.stopService()]);
      inTurn(async () => workout.energy && wearWorkout.endExercise());
    },
    onHeartRate: (listener) =>
      listen('onExercise', ({ ended, heartRates }) => {
        const newest = heartRates.filter(({ bpm, status }) => bpm > 0 && !UNTRUSTED.includes(status)).at(-1);
        if (current?.energy && !ended && newest) listener(Math.round(newest.bpm));
      }),
    onEnergy: (listener) =>
      listen('onExercise', ({ ended, totalKcal }) => {
        if (current?.energy && !ended && totalKcal) listener(current.energy.fromTotal(totalKcal));
      }),
  };
}
