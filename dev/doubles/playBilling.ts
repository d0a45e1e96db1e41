import type { PlayBilling, PlayProductType, PlayPurchase } from '@/modules/play-billing/playBilling';

import { NativeEvents } from './nativeEvents';
import { catalogue, type Shopper } from './shop';

/** The play-billing module over Google Play. */
export class PlayBillingDouble {
  online = true;
  shopper: Shopper = 'pays';
  acknowledges = true;
  readonly products = catalogue();
  purchases: (PlayPurchase & { type: PlayProductType })[] = [];
  private readonly events = new NativeEvents<{ onPurchases: unknown }>();

  readonly module: PlayBilling = {
    addListener: this.events.addListener,
    getOffers: async (type, id) => {
      this.reachStore();
      const price = this.products.get(id)?.price;
      if (!price || type !== this.typeOf(id)) return [];
      if (type === 'inapp') return [{ offerId: null, token: null, price }];
      return [
        { offerId: 'promotion', token: `${id}/promotion`, price: 'Free' },
        { offerId: null, token: `${id}/base`, price },
      ];
    },
    purchase: async (type, id, offerToken, replacedId, replacedToken) => {
      this.reachStore();
      const replaced = this.purchases.find(({ token }) => token === replacedToken);
      if (
        offerToken !== (type === 'subs' ? `${id}/base` : null) ||
        replacedId !== (replaced?.productIds[0] ?? null) ||
        (replacedToken && type !== 'subs')
      ) {
        throw new Error('Google Play answered 5: developer error');
      }
      if (this.purchases.some(({ productIds }) => productIds.includes(id))) {
        return { status: 'alreadyOwned', purchases: [] };
      }
      if (this.shopper === 'isDeclined') throw new Error('Google Play answered 3: billing unavailable');
      if (this.shopper === 'cancels') return { status: 'cancelled', purchases: [] };
      if (this.shopper === 'pays')
        this.purchases = this.purchases.filter(({ token }) => token !== replacedToken);
      const purchase = this.sell(id, this.shopper === 'pays' ? 'purchased' : 'pending');
      this.events.emit('onPurchases', {});
      return { status: 'ok', purchases: [purchase] };
    },
    getPurchases: async (type) => {
      this.reachStore();
      return structuredClone(this.purchases.filter((purchase) => purchase.type === type));
    },
    acknowledge: async (token) => {
      const purchase = this.purchases.find((held) => held.token === token);
      if (!this.acknowledges) throw new Error('Google Play answered 12: network error');
      if (purchase?.state !== 'purchased') throw new Error('Google Play answered 5: developer error');
      purchase.acknowledged = true;
    },
  };

  sell(id: string, state: PlayPurchase['state'] = 'purchased'): PlayPurchase {
    const purchase = { token: `${id}/token`, productIds: [id], state, acknowledged: false };
    this.purchases.push({ ...purchase, type: this.typeOf(id) });
    return purchase;
  }

  approve(): void {
    for (const purchase of this.purchases) purchase.state = 'purchased';
    this.events.emit('onPurchases', {});
  }

  private typeOf(id: string): PlayProductType {
    return this.products.get(id)?.days ? 'subs' : 'inapp';
  }

  private reachStore(): void {
    if (!this.online) throw new Error('Google Play answered 2: service unavailable');
  }
}
