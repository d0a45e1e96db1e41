import {
  AuthorizationRequestStatus,
  AuthorizationStatus,
  authorizationStatusFor,
  getMostRecentQuantitySample,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  requestAuthorization,
  saveQuantitySample,
  saveWorkoutSample,
  WorkoutActivityType,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import type { HealthAccess, HealthEntry, WorkoutType } from '@/domain/health';

import type { HealthStore } from './healthStore';

const WORKOUT = 'HKWorkoutTypeIdentifier';
const ENERGY = 'HKQuantityTypeIdentifierActiveEnergyBurned';
const WEIGHT = 'HKQuantityTypeIdentifierBodyMass';

const ACTIVITIES: Record<WorkoutType, WorkoutActivityType> = {
  functionalStrength: WorkoutActivityType.functionalStrengthTraining,
  mixedCardio: WorkoutActivityType.mixedCardio,
};
const ACCESS: Record<AuthorizationStatus, HealthAccess> = {
  [AuthorizationStatus.notDetermined]: 'notAsked',
  [AuthorizationStatus.sharingDenied]: 'denied',
  [AuthorizationStatus.sharingAuthorized]: 'granted',
};

async function getAccess(): Promise<HealthAccess> {
  return isHealthDataAvailable() ? ACCESS[authorizationStatusFor(WORKOUT)] : 'unavailable';
}

async function requestAccess(): Promise<HealthAccess> {
  // The request succeeds whatever the user answers.
  if (isHealthDataAvailable()) await requestAuthorization({ toShare: [WORKOUT, ENERGY], toRead: [WEIGHT] });
  return getAccess();
}

async function readWeightKg(): Promise<number | null> {
  const asking = await getRequestStatusForAuthorization({ toRead: [WEIGHT] });
  if (asking !== AuthorizationRequestStatus.unnecessary) return null;
  return (await getMostRecentQuantitySample(WEIGHT, 'kg'))?.quantity ?? null;
}

/** The library's types offer `HKSyncIdentifier`, but HealthKit replaces a sample only by these longer keys. */
function syncKeys(id: string, { version }: HealthEntry): Record<string, string | number> {
  return { HKMetadataKeySyncIdentifier: id, HKMetadataKeySyncVersion: version };
}

async function writeWorkout(entry: HealthEntry): Promise<void> {
  if ((await getAccess()) !== 'granted') throw new Error('Health does not allow writing workouts.');
  const start = new Date(entry.start);
  const end = new Date(entry.end);
  // Saved apart, because the library would give an attached sample the workout's own sync id.
  if (entry.kcal > 0 && authorizationStatusFor(ENERGY) === AuthorizationStatus.sharingAuthorized) {
    await saveQuantitySample(ENERGY, 'kcal', entry.kcal, start, end, syncKeys(`${entry.id}:energy`, entry));
  }
  await saveWorkoutSample(
    ACTIVITIES[entry.type],
    [],
    start,
    end,
    { energyBurned: entry.kcal },
    syncKeys(entry.id, entry),
  );
}

export function createDeviceHealth(): HealthStore {
  return {
    getAccess,
    requestAccess,
    // Health cannot be read while the phone is locked.
    getBodyWeightKg: () => readWeightKg().catch(() => null),
    writeWorkout,
    openSettings: () => Linking.openURL('x-apple-health://'),
  };
}
