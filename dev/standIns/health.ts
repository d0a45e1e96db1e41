import type { Device } from '@/domain/device';
import type { HealthAccess, HealthEntry } from '@/domain/health';
import type { HealthStore } from '@/services/health/healthStore';

export type HealthMode = 'granted' | 'denied' | 'failing';
export type HealthRecords = { entries: (HealthEntry & { writer: Device })[]; askedBy: Device[] };

export type HealthStandIn = {
  /** How the user answers when asked, and whether writes work. */
  mode: HealthMode;
  records: HealthRecords;
  connect: (device: Device) => HealthStore;
};

const WEIGHT_KG = 62;

/** One health store that both devices write to. As in HealthKit, only a higher version replaces an entry. */
export function createHealthStandIn(
  records: HealthRecords = { entries: [], askedBy: [] },
  onChange?: () => void,
): HealthStandIn {
  function accessOf(device: Device): HealthAccess {
    if (!records.askedBy.includes(device)) return 'notAsked';
    return standIn.mode === 'denied' ? 'denied' : 'granted';
  }

  function connect(device: Device): HealthStore {
    return {
      getAccess: async () => accessOf(device),
      async requestAccess() {
        if (!records.askedBy.includes(device)) records.askedBy.push(device);
        onChange?.();
        return accessOf(device);
      },
      getBodyWeightKg: async () => (accessOf(device) === 'granted' ? WEIGHT_KG : null),
      async writeWorkout(entry) {
        if (accessOf(device) !== 'granted') throw new Error('Health access is not granted');
        if (standIn.mode === 'failing') throw new Error('The health store failed');
        if (records.entries.some(({ id, version }) => id === entry.id && version >= entry.version)) return;
        records.entries = [
          ...records.entries.filter(({ id }) => id !== entry.id),
          { ...entry, writer: device },
        ];
        onChange?.();
      },
      openSettings: () => Promise.reject(new Error('A browser has no health settings')),
    };
  }

  const standIn: HealthStandIn = { mode: 'granted', records, connect };
  return standIn;
}
