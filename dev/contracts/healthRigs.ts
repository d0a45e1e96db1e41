import type { HealthStore } from '@/services/health/healthStore';

import { HealthConnectDouble } from '../doubles/healthConnect';
import { HealthKitDouble } from '../doubles/healthKit';
import { androidHealth, iosHealth } from '../doubles/launch';
import { createHealthStandIn } from '../standIns/health';

type Device = { user: 'allows' | 'refuses' | 'hasNoStore'; weightKg: number | null };
type HealthRig = {
  health: HealthStore;
  workouts: () => Promise<{ id: unknown; start: number; end: number }[]>;
  failWrites: (fail: boolean) => void;
};

export const DEVICE_HEALTH_RIGS: Record<string, (device: Device) => Promise<HealthRig>> = {
  async HealthKit({ user, weightKg }) {
    const kit = new HealthKitDouble();
    kit.available = user !== 'hasNoStore';
    kit.userAllows = () => user === 'allows';
    kit.weightKg = weightKg;
    return {
      health: await iosHealth(kit),
      workouts: async () =>
        kit.samples
          .filter(({ activity }) => activity)
          .map((sample) => ({ ...sample, id: sample.HKMetadataKeySyncIdentifier })),
      failWrites: (fail) => (kit.failsWrites = fail),
    };
  },

  async 'Health Connect'({ user, weightKg }) {
    const connect = new HealthConnectDouble();
    if (user === 'hasNoStore') connect.sdkStatus = connect.exports.SdkAvailabilityStatus.SDK_UNAVAILABLE;
    connect.userAllows = () => user === 'allows';
    connect.weightsKg = weightKg ? [weightKg] : [];
    return {
      health: await androidHealth(connect),
      workouts: async () =>
        connect.records
          .filter((record) => record.recordType === 'ExerciseSession')
          .map(({ metadata, startTime, endTime }) => ({
            id: metadata?.clientRecordId,
            start: Date.parse(startTime),
            end: Date.parse(endTime),
          })),
      failWrites: (fail) => (connect.failsWrites = fail),
    };
  },
};

export const HEALTH_RIGS: typeof DEVICE_HEALTH_RIGS = {
  ...DEVICE_HEALTH_RIGS,
  async 'the stand-in'({ user }) {
    const store = createHealthStandIn();
    store.mode = user === 'allows' ? 'granted' : 'denied';
    return {
      health: store.connect('phone'),
      workouts: async () => store.records.entries,
      failWrites: (fail) => (store.mode = fail ? 'failing' : 'granted'),
    };
  },
};
