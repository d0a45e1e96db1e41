import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';
import {
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  readRecords,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
  type Permission,
} from 'react-native-health-connect';

import type { HealthAccess, HealthEntry, WorkoutType } from '@/domain/health';

import type { HealthStore } from './healthStore';

const WRITE_WORKOUT: Permission = { accessType: 'write', recordType: 'ExerciseSession' };
const WRITE_ENERGY: Permission = { accessType: 'write', recordType: 'ActiveCaloriesBurned' };
const READ_WEIGHT: Permission = { accessType: 'read', recordType: 'Weight' };

const EXERCISES: Record<WorkoutType, number> = {
  functionalStrength: ExerciseType.CALISTHENICS,
  mixedCardio: ExerciseType.HIGH_INTENSITY_INTERVAL_TRAINING,
};

// Health Connect does not tell a refusal from a question never put.
const ASKED_KEY = 'healthConnectAsked';
const PLAY_PAGE = 'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

async function connect(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

async function allows({ accessType, recordType }: Permission): Promise<boolean> {
  const granted = await getGrantedPermissions();
  return granted.some((held) => held.accessType === accessType && held.recordType === recordType);
}

async function getAccess(): Promise<HealthAccess> {
  if (!(await connect())) return 'unavailable';
  if (await allows(WRITE_WORKOUT)) return 'granted';
  return (await AsyncStorage.getItem(ASKED_KEY)) ? 'denied' : 'notAsked';
}

async function requestAccess(): Promise<HealthAccess> {
  if (await connect()) {
    await requestPermission([WRITE_WORKOUT, WRITE_ENERGY, READ_WEIGHT]);
    await AsyncStorage.setItem(ASKED_KEY, 'true');
  }
  return getAccess();
}

async function readWeightKg(): Promise<number | null> {
  if (!(await connect()) || !(await allows(READ_WEIGHT))) return null;
  const { records } = await readRecords('Weight', {
    timeRangeFilter: { operator: 'before', endTime: new Date().toISOString() },
    ascendingOrder: false,
    pageSize: 1,
  });
  return records[0]?.weight.inKilograms ?? null;
}

async function writeWorkout(entry: HealthEntry): Promise<void> {
  if ((await getAccess()) !== 'granted') throw new Error('Health Connect does not allow writing workouts.');
  const record = {
    startTime: new Date(entry.start).toISOString(),
    endTime: new Date(entry.end).toISOString(),
    metadata: {
      clientRecordId: entry.id,
      clientRecordVersion: entry.version,
      recordingMethod: RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
    },
  };
  if (entry.kcal > 0 && (await allows(WRITE_ENERGY))) {
    await insertRecords([
      {
        ...record,
        recordType: 'ActiveCaloriesBurned',
        energy: { value: entry.kcal, unit: 'kilocalories' },
        metadata: { ...record.metadata, clientRecordId: `${entry.id}:energy` },
      },
    ]);
  }
  await insertRecords([{ ...record, recordType: 'ExerciseSession', exerciseType: EXERCISES[entry.type] }]);
}

export function createDeviceHealth(): HealthStore {
  return {
    getAccess,
    requestAccess,
    // Health Connect refuses reads from the background.
    getBodyWeightKg: () => readWeightKg().catch(() => null),
    writeWorkout,
    openSettings: async () => ((await connect()) ? openHealthConnectSettings() : Linking.openURL(PLAY_PAGE)),
  };
}
