import { Linking } from 'react-native';

import { PRODUCT_IDS, type Ownership, type ProductId } from '@/domain/access';
import { DAY_MS } from '@/domain/day';
import {
  playBilling,
  type PlayOffer,
  type PlayProductType,
  type PlayPurchase,
} from '@/modules/play-billing/playBilling';

import type { Billing, Product, PurchaseOutcome } from './billing';
import { longestLasting, productsOnSale, storeIdOf } from './storeProducts';

// Play tells the device no expiry date, so a subscription counts for this long after Play last listed it.
const ALLOWANCE_MS = 7 * DAY_MS;

const typeOf = (productId: ProductId): PlayProductType => (productId === 'lifetime' ? 'inapp' : 'subs');

function paidProducts({ state, productIds }: PlayPurchase): ProductId[] {
  return state === 'purchased' ? PRODUCT_IDS.filter((id) => productIds.includes(storeIdOf(id))) : [];
}

/** The plain price, never a trial or a promotion. */
async function baseOffer(productId: ProductId): Promise<PlayOffer | undefined> {
  const offers = await playBilling.getOffers(typeOf(productId), storeIdOf(productId));
  return offers.find(({ offerId }) => !offerId);
}

async function readPurchases(): Promise<PlayPurchase[]> {
  return (await Promise.all([playBilling.getPurchases('subs'), playBilling.getPurchases('inapp')])).flat();
}

function settle(purchases: PlayPurchase[]): Ownership | null {
  // Play refunds what is not acknowledged in three days. One that fails is still listed at the next check.
  const due = purchases.filter((held) => !held.acknowledged && paidProducts(held).length > 0);
  void Promise.allSettled(due.map(({ token }) => playBilling.acknowledge(token)));

  const allowedUntil = Date.now() + ALLOWANCE_MS;
  return longestLasting(
    purchases
      .flatMap(paidProducts)
      .map((productId) => ({ productId, expiresAt: productId === 'lifetime' ? null : allowedUntil })),
  );
}

/** Play bills two subscriptions side by side unless the new one names the old. */
function replacedBy(productId: ProductId, purchases: PlayPurchase[]): PlayPurchase | undefined {
  if (typeOf(productId) !== 'subs') return undefined;
  return purchases.find((held) => paidProducts(held).some((id) => typeOf(id) === 'subs' && id !== productId));
}

async function getProducts(): Promise<Product[]> {
  const offers = await Promise.all(PRODUCT_IDS.map(baseOffer));
  return productsOnSale(offers.map((offer) => offer?.price));
}

async function purchase(productId: ProductId): Promise<PurchaseOutcome> {
  const [offer, before] = await Promise.all([baseOffer(productId), readPurchases()]);
  if (!offer) throw new Error(`Google Play does not sell ${productId}.`);
  const replaced = replacedBy(productId, before);
  const result = await playBilling.purchase(
    typeOf(productId),
    storeIdOf(productId),
    offer.token,
    replaced?.productIds[0] ?? null,
    replaced?.token ?? null,
  );
  if (result.status === 'cancelled') return { status: 'cancelled' };

  const reported = result.status === 'alreadyOwned' ? await readPurchases() : result.purchases;
  const bought = reported.find(({ productIds }) => productIds.includes(storeIdOf(productId)));
  if (bought?.state === 'pending') return { status: 'pending' };
  const kept = before.filter(({ token }) => token !== replaced?.token && token !== bought?.token);
  const ownership = bought?.state === 'purchased' ? settle([bought, ...kept]) : null;
  if (!ownership) throw new Error('Google Play did not confirm the purchase.');
  return { status: 'purchased', ownership };
}

export function createDeviceBilling(): Billing {
  const currentEntitlement = (): Promise<Ownership | null> => readPurchases().then(settle);
  return {
    getProducts,
    purchase,
    restore: currentEntitlement,
    currentEntitlement,
    onChange(listener) {
      const subscription = playBilling.addListener('onPurchases', () => listener());
      return () => subscription.remove();
    },
    openSubscriptions: () => Linking.openURL('https://play.google.com/store/account/subscriptions'),
  };
}
