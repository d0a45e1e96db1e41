import { DAY_MS } from '@/domain/day';
import type { Device } from '@/domain/device';
import { createDeviceClock } from '@/services/clock/deviceClock';

import { type BillingStandIn, createBillingStandIn, type StoreAccount } from '../standIns/billing';
import { createHealthStandIn, type HealthRecords, type HealthStandIn } from '../standIns/health';
import { createLinkStandIn, type LinkStandIn } from '../standIns/link';
import { createUsageStandIn, type UsageStandIn } from '../standIns/usage';

import type { AppCalls, Conditions, PageCalls, Preparation } from './protocol';

const KEY = 'onemat-dev';

type Remembered = { health: HealthRecords; account: StoreAccount; daysAhead: number };

export type Surroundings = {
  health: HealthStandIn;
  store: BillingStandIn;
  usage: UsageStandIn;
  link: LinkStandIn;
  conditions: Conditions;
  remember: () => void;
  serve: (device: Device, app: () => AppCalls, preparation: Preparation) => PageCalls;
};

/** Everything that outlives an app: the health store, the app store, the air between the devices and the date. */
export function createSurroundings(onChange?: () => void): Surroundings {
  const { timeouts } = createDeviceClock();
  const earlier: Partial<Remembered> = JSON.parse(localStorage.getItem(KEY) ?? '{}');
  const { account = { ownership: null, awaitingApproval: null }, daysAhead = 0 } = earlier;
  const conditions = { speed: 1, speedSetAt: 0, daysAhead, localeTag: navigator.language };
  const health = createHealthStandIn(earlier.health, remember);
  const store = createBillingStandIn(() => Date.now() + conditions.daysAhead * DAY_MS, account, remember);
  const usage = createUsageStandIn(timeouts, onChange);
  const link = createLinkStandIn(timeouts);

  function remember(): void {
    const kept: Remembered = { health: health.records, account, daysAhead: conditions.daysAhead };
    localStorage.setItem(KEY, JSON.stringify(kept));
    onChange?.();
  }

  function serve(device: Device, app: () => AppCalls, firstPreparation: Preparation): PageCalls {
    const { onChange: onStoreChange, ...billing } = store.billing;
    const preparations = [firstPreparation];
    let transport: ReturnType<LinkStandIn['connect']>;
    onStoreChange(() => app().storeChanged());
    return {
      ...health.connect(device),
      ...billing,
      ...usage.sink,
      async launch() {
        transport = link.connect(device);
        transport.onReach((reach) => app().reachChanged(reach));
        return { conditions, reach: transport.reach(), preparation: preparations.pop() ?? null };
      },
      listen: () => void transport.onMessage((text) => app().receive(text)),
      send: (text) => transport.send(text),
      queue: (text) => transport.queue(text),
      publish: (text) => transport.publish(text),
      wake: () => transport.wake(),
    };
  }

  return { health, store, usage, link, conditions, remember, serve };
}
