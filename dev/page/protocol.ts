import type { Reach } from '@/domain/device';
import type { LinkTransport } from '@/runtime/ports';
import type { Billing } from '@/services/billing/billing';
import type { HealthStore } from '@/services/health/healthStore';
import type { UsageSink } from '@/services/usage/usageSink';

/** How the panel has set the two devices. */
export type Conditions = { speed: number; speedSetAt: number; daysAhead: number; localeTag: string };

/** Done to an app's storage before it launches. */
export type Preparation = 'wipe' | 'addSampleHistory' | null;

/** What an app in a frame can ask of the page around it. */
export type PageCalls = HealthStore &
  UsageSink &
  Omit<Billing, 'onChange'> &
  Pick<LinkTransport, 'send' | 'queue' | 'publish' | 'wake'> & {
    launch: () => Promise<{ conditions: Conditions; reach: Reach; preparation: Preparation }>;
    listen: () => void;
  };

/** What the page tells an app. */
export type AppCalls = {
  conditionsChanged: (conditions: Conditions) => void;
  reachChanged: (reach: Reach) => void;
  receive: (text: string) => void;
  storeChanged: () => void;
  incomingCall: () => void;
};
