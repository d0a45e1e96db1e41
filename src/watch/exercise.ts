import { courseById } from '@/data/courses';
import { workoutTypeOf } from '@/domain/health';
import type { WorkoutView } from '@/domain/workout/view';
import type { Runtime } from '@/runtime/runtime';
import type { Sensors } from '@/services/sensors/sensors';

export type Exercise = {
  /** Asks for the sensors and for Health, once. */
  askAccess: () => Promise<void>;
  /** Keeps the exercise session in step with the workout that this watch leads, or with none. */
  follow: (workout: WorkoutView | null, title: string) => void;
  isRefused: () => boolean;
};

export function createExercise(sensors: Sensors, runtime: Runtime, onAnswered: () => void): Exercise {
  let asking: Promise<void> | null = null;
  let granted: boolean | null = null;
  let session: { id: string; running: boolean; totalKcal: number } | null = null;

  sensors.onHeartRate((bpm) => runtime.act({ type: 'heartRate', bpm }));
  sensors.onEnergy((totalKcal) => {
    if (!session || !(totalKcal > session.totalKcal)) return;
    const kcal = totalKcal - session.totalKcal;
    session.totalKcal = totalKcal;
    runtime.act({ type: 'energy', kcal });
  });

  async function ask(): Promise<void> {
    const answer = await sensors.requestAccess().catch(() => false);
    await runtime.health.askOnce();
    granted = answer;
    onAnswered();
  }

  function askAccess(): Promise<void> {
    return (asking ??= ask());
  }

  function follow(workout: WorkoutView | null, title: string): void {
    if (session && session.id !== workout?.id) {
      session = null;
      sensors.stop();
    }
    if (!workout || workout.running === (session?.running ?? false)) return;
    if (session) {
      session.running = workout.running;
      if (workout.running) sensors.resume();
      else sensors.pause();
    } else {
      session = { id: workout.id, running: true, totalKcal: 0 };
      sensors.start(workoutTypeOf(courseById(workout.courseId).category), title);
      // A start from the phone cannot wait for an answer. The session measures from the moment it is given.
      void askAccess();
    }
  }

  return { askAccess, follow, isRefused: () => granted === false };
}
