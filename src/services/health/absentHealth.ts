import type { HealthPort } from '@/runtime/ports';

/** Wear OS has no health store, so the phone writes its workouts. */
export const absentHealth: HealthPort = {
  getAccess: () => Promise.resolve('unavailable'),
  requestAccess: () => Promise.resolve('unavailable'),
  getBodyWeightKg: () => Promise.resolve(null),
  writeWorkout: () => Promise.reject(new Error('This device has no health store.')),
};
