import type { WearWorkout, WearWorkoutEvents } from '@/modules/wear-workout/wearWorkout';

import { NativeEvents } from './nativeEvents';
import type { ReactNativeDouble } from './reactNative';

type Exercise = { type: string; heartRate: boolean; calories: boolean; paused: boolean };
type Reading = Partial<WearWorkoutEvents['onExercise']>;

/** The wear-workout module over Health Services, Android's permissions and its rules for services. */
export class WearWorkoutDouble {
  userAllows: (permission: string) => boolean = () => true;
  healthServices: 'working' | 'absent' | 'hanging' = 'working';
  exerciseTypes = ['CALISTHENICS', 'HIGH_INTENSITY_INTERVAL_TRAINING', 'WORKOUT'];
  otherAppMeasures = false;
  exercise: Exercise | null = null;
  notificationTitle: string | null = null;
  awakeUntil = 0;
  readonly prompts: string[][] = [];
  readonly vibrations: { durationsMs: number[]; strengths: number[] }[] = [];
  private readonly answers = new Map<string, 'granted' | 'denied'>();
  private readonly events = new NativeEvents<WearWorkoutEvents>();
  private pulse: ReturnType<typeof setInterval> | undefined;

  constructor(private readonly system: ReactNativeDouble) {}

  readonly module: WearWorkout = {
    addListener: this.events.addListener,
    getPermission: async (name) => ({ status: this.answers.get(name) ?? 'undetermined' }),
    askPermissions: async (names) => {
      if (this.system.isInFront) this.prompts.push(names);
      for (const name of names) {
        this.answers.set(name, this.system.isInFront && this.userAllows(name) ? 'granted' : 'denied');
      }
    },

    startService: async (title, pulseMs) => {
      if (!this.system.isInFront && this.notificationTitle === null) {
        throw new Error('Not allowed to start service: app is in background');
      }
      this.notificationTitle = title;
      clearInterval(this.pulse);
      this.pulse = setInterval(() => {
        if (this.system.isInFront || Date.now() <= this.awakeUntil) this.events.emit('onPulse', {});
      }, pulseMs);
    },
    stopService: async () => {
      this.notificationTitle = null;
      clearInterval(this.pulse);
    },
    stayAwake: async (durationMs) => {
      this.awakeUntil = Date.now() + durationMs;
    },

    getExerciseOwner: async () => {
      await this.reachHealthServices();
      if (this.otherAppMeasures) return 'otherApp';
      return this.exercise ? 'thisApp' : 'none';
    },
    startExercise: async (typeNames, heartRate, calories) => {
      await this.reachHealthServices();
      const type = typeNames.find((name) => this.exerciseTypes.includes(name));
      if (!type) throw new Error('NoSuchElementException');
      const modern = this.system.exports.Platform.Version >= 36;
      if (heartRate) this.demand(modern ? 'health.READ_HEART_RATE' : 'BODY_SENSORS');
      if (calories) this.demand('ACTIVITY_RECOGNITION');
      this.otherAppMeasures = false;
      this.exercise = { type, heartRate, calories, paused: false };
    },
    pauseExercise: async () => {
      (await this.ownExercise()).paused = true;
    },
    resumeExercise: async () => {
      (await this.ownExercise()).paused = false;
    },
    endExercise: async () => {
      await this.ownExercise();
      this.exercise = null;
    },

    vibrate: async (durationsMs, strengths) => {
      const valid = strengths.every((strength) => strength >= 0 && strength <= 255);
      if (!valid || durationsMs.length !== strengths.length) throw new Error('IllegalArgumentException');
      this.vibrations.push({ durationsMs, strengths });
    },
  };

  /** The sensors report only what the exercise asked for. */
  read({ ended = false, heartRates = [], totalKcal = null }: Reading): void {
    if (!this.exercise) return;
    this.events.emit('onExercise', {
      ended,
      heartRates: this.exercise.heartRate ? heartRates : [],
      totalKcal: this.exercise.calories ? totalKcal : null,
    });
  }

  private demand(permission: string): void {
    if (this.answers.get(`android.permission.${permission}`) !== 'granted') {
      throw new Error(`SecurityException: missing ${permission}`);
    }
  }

  private async reachHealthServices(): Promise<void> {
    if (this.healthServices === 'absent') throw new Error('Service not available');
    await new Promise((resolve) => this.healthServices === 'working' && setTimeout(resolve, 50));
  }

  private async ownExercise(): Promise<Exercise> {
    await this.reachHealthServices();
    if (!this.exercise) throw new Error('HealthServicesException: no exercise in progress');
    return this.exercise;
  }
}
