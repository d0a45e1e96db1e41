import type { Billing } from '@/services/billing/billing';

import { AppStoreDouble } from '../doubles/appStore';
import { androidBilling, iosBilling } from '../doubles/launch';
import { PlayBillingDouble } from '../doubles/playBilling';
import type { Shopper } from '../doubles/shop';
import { createBillingStandIn, type StoreMode } from '../standIns/billing';

type BillingRig = {
  /** A fresh install on the same store account. */
  install: () => Promise<Billing>;
  setShopper: (shopper: Shopper) => void;
  approve: () => void;
  goOffline: () => void;
};

function rigOver(store: AppStoreDouble | PlayBillingDouble, install: BillingRig['install']): BillingRig {
  return {
    install,
    setShopper: (shopper) => (store.shopper = shopper),
    approve: () => store.approve(),
    goOffline: () => (store.online = false),
  };
}

const STAND_IN_MODES: Record<Shopper, StoreMode> = {
  pays: 'succeeds',
  cancels: 'cancels',
  needsApproval: 'pending',
  isDeclined: 'fails',
};

export const BILLING_RIGS: Record<string, () => BillingRig> = {
  'the App Store'() {
    const store = new AppStoreDouble();
    return rigOver(store, () => iosBilling(store));
  },

  'Google Play'() {
    const play = new PlayBillingDouble();
    return rigOver(play, () => androidBilling(play));
  },

  'the stand-in'() {
    const { billing, setMode } = createBillingStandIn(Date.now);
    return {
      install: async () => billing,
      setShopper: (shopper) => setMode(STAND_IN_MODES[shopper]),
      approve: () => setMode('succeeds'),
      goOffline: () => setMode('fails'),
    };
  },
};
