import type { HealthPort } from '@/runtime/ports';

export type HealthStore = HealthPort & {
  /** Opens the system page where a refusal can be undone, since the stores do not prompt twice. */
  openSettings: () => Promise<void>;
};
