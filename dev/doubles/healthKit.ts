import type * as HealthKit from '@kingstinct/react-native-healthkit';

type Sync = { HKMetadataKeySyncIdentifier?: unknown; HKMetadataKeySyncVersion?: unknown };
type Sample = Sync & { type: string; start: number; end: number; kcal?: number; activity?: number };
type Arguments<Name extends keyof typeof HealthKit> = (typeof HealthKit)[Name] extends (
  ...values: infer Values
) => unknown
  ? Values
  : never;

const WEIGHT = 'HKQuantityTypeIdentifierBodyMass';

/** @kingstinct/react-native-healthkit over a health store in memory. */
export class HealthKitDouble {
  available = true;
  locked = false;
  failsWrites = false;
  weightKg: number | null = null;
  userAllows: (type: string) => boolean = () => true;
  onStartWatchApp: () => void = () => undefined;
  prompts = 0;
  samples: Sample[] = [];
  private readonly answers = new Map<string, boolean>();

  readonly exports = {
    AuthorizationStatus: { notDetermined: 0, sharingDenied: 1, sharingAuthorized: 2 },
    AuthorizationRequestStatus: { unknown: 0, shouldRequest: 1, unnecessary: 2 },
    WorkoutActivityType: { functionalStrengthTraining: 20, mixedCardio: 73 },

    isHealthDataAvailable: (): boolean => this.available,
    authorizationStatusFor: (type: string): number =>
      this.answers.has(type) ? 1 + Number(this.answers.get(type)) : 0,
    getRequestStatusForAuthorization: async (
      ...[types]: Arguments<'requestAuthorization'>
    ): Promise<number> => (this.unasked(types).length > 0 ? 1 : 2),
    requestAuthorization: async (...[types]: Arguments<'requestAuthorization'>): Promise<boolean> => {
      const unasked = this.unasked(types);
      if (unasked.length > 0) this.prompts += 1;
      for (const type of unasked) this.answers.set(type, this.userAllows(type));
      return true;
    },

    getMostRecentQuantitySample: async (type: string, unit?: string): Promise<object | undefined> => {
      if (!this.answers.has(type)) throw new Error('Authorization not determined');
      if (this.locked) throw new Error('Protected health data is inaccessible');
      if (type !== WEIGHT || !this.answers.get(type) || this.weightKg === null) return undefined;
      // With no unit named, the library uses the one that the user prefers.
      return { quantity: unit === 'kg' ? this.weightKg : this.weightKg * 2.2046 };
    },
    saveQuantitySample: async (
      ...[type, unit, kcal, start, end, metadata]: Arguments<'saveQuantitySample'>
    ): Promise<void> => {
      if (unit !== 'kcal') throw new Error(`Unexpected unit ${unit}`);
      this.save({ ...metadata, type, kcal, start: +start, end: +end });
    },
    saveWorkoutSample: async (
      ...[activity, quantities, start, end, totals, metadata]: Arguments<'saveWorkoutSample'>
    ): Promise<void> => {
      const shared = { ...metadata, start: +start, end: +end };
      this.save({ ...shared, type: 'HKWorkoutTypeIdentifier', activity, kcal: totals?.energyBurned });
      for (const { quantityType, quantity } of quantities) {
        this.save({ ...shared, type: quantityType, kcal: quantity });
      }
    },
    startWatchApp: async (): Promise<boolean> => {
      this.onStartWatchApp();
      return true;
    },
  };

  private unasked({ toShare = [], toRead = [] }: Arguments<'requestAuthorization'>[0]): string[] {
    if (!this.available) throw new Error('Health data is unavailable on this device');
    return [...toShare, ...toRead].filter((type) => !this.answers.has(type));
  }

  private save(sample: Sample): void {
    if (sample.start > sample.end) throw new Error('endDate must not be less than startDate');
    if (!this.answers.get(sample.type)) throw new Error('Not authorized');
    if (this.failsWrites) throw new Error('The health database is inaccessible');
    const { HKMetadataKeySyncIdentifier: syncId, HKMetadataKeySyncVersion: version } = sample;
    const earlier = this.samples.find((saved) => syncId && saved.HKMetadataKeySyncIdentifier === syncId);
    if (earlier && Number(earlier.HKMetadataKeySyncVersion) > Number(version)) return;
    this.samples = [...this.samples.filter((saved) => saved !== earlier), sample];
  }
}
