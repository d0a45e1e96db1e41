import { DAY_MS } from '@/domain/day';
import type { AppStore, StoreTransaction } from '@/modules/app-store/appStore';

import { NativeEvents } from './nativeEvents';
import { catalogue, type Shopper } from './shop';

/** The app-store module over StoreKit 2. */
export class AppStoreDouble {
  online = true;
  shopper: Shopper = 'pays';
  signaturesHold = true;
  graceEndsAt: number | undefined;
  readonly products = catalogue();
  /** As cached on the device, where a subscription can outlive its date. */
  entitlements: StoreTransaction[] = [];
  unfinished: StoreTransaction[] = [];
  private readonly awaitingApproval: string[] = [];
  private readonly events = new NativeEvents<{ onTransaction: unknown }>();
  private sales = 0;

  readonly module: AppStore = {
    addListener: this.events.addListener,
    getProducts: async (ids) => {
      this.reachStore();
      return [...this.products].filter(([id]) => ids.includes(id)).map(([id, { price }]) => ({ id, price }));
    },
    purchase: async (id) => {
      this.reachStore();
      if (!this.products.has(id)) throw new Error(`The App Store does not sell ${id}`);
      if (this.shopper === 'isDeclined') throw new Error('purchaseNotAllowed');
      if (this.shopper === 'cancels') return { status: 'cancelled' };
      if (this.shopper === 'pays') return { status: 'success', transaction: this.sell(id) };
      this.awaitingApproval.push(id);
      return { status: 'pending' };
    },
    getEntitlements: async () => this.entitlements,
    getRenewals: async () => {
      this.reachStore();
      const { graceEndsAt, signaturesHold: verified } = this;
      return this.entitlements.map(({ productId }) => ({ productId, verified, graceEndsAt }));
    },
    getUnfinished: async () => this.unfinished,
    finish: async (finishedId) => {
      this.unfinished = this.unfinished.filter(({ id }) => id !== finishedId);
    },
    sync: async () => this.reachStore(),
  };

  sell(productId: string, changes: Partial<StoreTransaction> = {}): StoreTransaction {
    const days = this.products.get(productId)?.days;
    const transaction = {
      id: String((this.sales += 1)),
      productId,
      verified: this.signaturesHold,
      revoked: false,
      upgraded: false,
      ...(days ? { expiresAt: Date.now() + days * DAY_MS, subscriptionGroupId: 'access' } : {}),
      ...changes,
    };
    this.entitlements = [...this.entitlements, transaction];
    this.unfinished = [...this.unfinished, transaction];
    return transaction;
  }

  approve(): void {
    for (const id of this.awaitingApproval.splice(0)) this.sell(id);
    this.events.emit('onTransaction', {});
  }

  private reachStore(): void {
    if (!this.online) throw new Error('networkError');
  }
}
