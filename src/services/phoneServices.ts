import type { Ports } from '@/runtime/ports';

import type { AudioOutput } from './audio/audioOutput';
import type { Billing } from './billing/billing';
import type { HealthStore } from './health/healthStore';
import type { Lifecycle } from './lifecycle/lifecycle';
import type { Locale } from './locale/locale';
import type { UsageSink } from './usage/usageSink';

/** What an entry point hands to the phone app. */
export type PhoneServices = Ports & {
  health: HealthStore;
  billing: Billing;
  /** Null while no endpoint is connected: counts then stay in their queue. */
  usage: UsageSink | null;
  audio: AudioOutput;
  lifecycle: Lifecycle;
  locale: Locale & { uses24Hours: () => boolean };
  appVersion: string;
};
