import type { HealthConnectRecord, Permission, ReadRecordsOptions } from 'react-native-health-connect';

/** react-native-health-connect over a health store in memory. */
export class HealthConnectDouble {
  sdkStatus = 3;
  inBackground = false;
  failsWrites = false;
  /** Oldest first. */
  weightsKg: number[] = [];
  userAllows: (type: string) => boolean = () => true;
  prompts = 0;
  settingsOpened = 0;
  granted: Permission[] = [];
  records: HealthConnectRecord[] = [];
  initialized = false;

  readonly exports = {
    SdkAvailabilityStatus: {
      SDK_UNAVAILABLE: 1,
      SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED: 2,
      SDK_AVAILABLE: 3,
    },
    ExerciseType: { CALISTHENICS: 13, HIGH_INTENSITY_INTERVAL_TRAINING: 36 },
    RecordingMethod: { RECORDING_METHOD_ACTIVELY_RECORDED: 1 },

    getSdkStatus: async (): Promise<number> => this.sdkStatus,
    initialize: async (): Promise<boolean> => {
      if (this.sdkStatus !== 3) throw new Error('Service not available');
      this.initialized = true;
      return true;
    },
    openHealthConnectSettings: (): void => {
      if (this.sdkStatus !== 3) throw new Error('No Activity found to handle Intent');
      this.settingsOpened += 1;
    },
    getGrantedPermissions: async (): Promise<Permission[]> => this.permissions(),
    requestPermission: async (wanted: Permission[]): Promise<Permission[]> => {
      this.granted = [
        ...this.permissions(),
        ...wanted.filter(({ recordType }) => this.userAllows(recordType)),
      ];
      this.prompts += 1;
      return this.granted;
    },

    readRecords: async (recordType: string, options: ReadRecordsOptions): Promise<object> => {
      this.demand('read', recordType);
      if (this.inBackground) throw new Error('SecurityException: must be in foreground to read');
      const { ascendingOrder = true, pageSize = 1000 } = options;
      const weights = ascendingOrder ? this.weightsKg : [...this.weightsKg].reverse();
      return { records: weights.slice(0, pageSize).map((inKilograms) => ({ weight: { inKilograms } })) };
    },
    insertRecords: async (records: HealthConnectRecord[]): Promise<void> => {
      const types = new Set(records.map(({ recordType }) => recordType));
      if (types.size !== 1) throw new Error('All records must have the same type');
      for (const record of records) this.upsert(record);
    },
  };

  private permissions(): Permission[] {
    if (!this.initialized) throw new Error('Health Connect client is not initialized');
    return this.granted;
  }

  private demand(accessType: string, recordType: string): void {
    if (
      !this.permissions().some((held) => held.accessType === accessType && held.recordType === recordType)
    ) {
      throw new Error(`SecurityException: cannot ${accessType} ${recordType}`);
    }
  }

  private upsert(record: HealthConnectRecord): void {
    this.demand('write', record.recordType);
    if (this.failsWrites) throw new Error('RemoteException');
    if ('startTime' in record && record.startTime >= record.endTime) {
      throw new Error('startTime must be before endTime.');
    }
    const { clientRecordId: id, clientRecordVersion: version = 0 } = record.metadata ?? {};
    const earlier = this.records.find(
      ({ recordType, metadata }) => id && recordType === record.recordType && metadata?.clientRecordId === id,
    );
    if ((earlier?.metadata?.clientRecordVersion ?? 0) > version) return;
    this.records = [...this.records.filter((saved) => saved !== earlier), record];
  }
}
