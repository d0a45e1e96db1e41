import { createSignal, type Signal } from '@/runtime/signal';
import type { AudioOutput } from '@/services/audio/audioOutput';
import type { PhoneServices } from '@/services/phoneServices';
import { launchPhoneStore, type PhoneStore } from '@/store/phoneStore';

import { type BillingStandIn, createBillingStandIn } from '../standIns/billing';
import { createUsageStandIn, type UsageStandIn } from '../standIns/usage';

import type { World } from './world';

const nothing = (): void => undefined;
const SILENCE: AudioOutput = {
  playMusic: nothing,
  setMusicVolume: nothing,
  prepareLine: nothing,
  speak: nothing,
  hush: nothing,
  pause: nothing,
  release: nothing,
  onInterruption: nothing,
};

export type PhoneApp = {
  appStore: BillingStandIn;
  usage: UsageStandIn;
  setInFront: Signal<boolean>['emit'];
  crash: Signal<unknown>['emit'];
  launch: (overrides?: Partial<PhoneServices>) => Promise<PhoneStore>;
};

/** The whole phone app but its screens, on the world's phone. */
export function installPhoneApp({ phone, time }: World): PhoneApp {
  const appStore = createBillingStandIn(phone.wallMs);
  const usage = createUsageStandIn(time);
  const fronts = createSignal<boolean>();
  const crashes = createSignal<unknown>();

  async function launch(overrides?: Partial<PhoneServices>): Promise<PhoneStore> {
    const store = await launchPhoneStore({
      ...phone.boot(),
      billing: appStore.billing,
      usage: usage.sink,
      audio: SILENCE,
      lifecycle: { onFrontChange: fronts.on, onCrash: crashes.on },
      locale: { tag: () => 'en-GB', uses24Hours: () => true, onChange: () => nothing },
      appVersion: '1.0.0',
      ...overrides,
    });
    await time.pass(0);
    return store;
  }

  return { appStore, usage, setInFront: fronts.emit, crash: crashes.emit, launch };
}
