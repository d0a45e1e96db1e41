import { Linking } from 'react-native';

import { PRODUCT_IDS, type Ownership, type ProductId } from '@/domain/access';
import { appStore, type StoreTransaction } from '@/modules/app-store/appStore';

import type { Billing, Product, PurchaseOutcome } from './billing';
import { longestLasting, productIdOf, productsOnSale, storeIdOf } from './storeProducts';

function ownedUntil(storeId: string, expiresAt = 0): Ownership[] {
  const productId = productIdOf(storeId);
  if (productId === 'lifetime') return [{ productId, expiresAt: null }];
  return productId && expiresAt > Date.now() ? [{ productId, expiresAt }] : [];
}

/** While Apple retries a failed payment, the subscription is current although its date has passed. */
async function ownedByGrace({ productId, subscriptionGroupId }: StoreTransaction): Promise<Ownership[]> {
  const renewals = subscriptionGroupId ? await appStore.getRenewals(subscriptionGroupId) : [];
  return renewals
    .filter((renewal) => renewal.verified && renewal.productId === productId)
    .flatMap((renewal) => ownedUntil(productId, renewal.graceEndsAt));
}

async function ownershipOf(transactions: StoreTransaction[]): Promise<Ownership | null> {
  const standing = transactions.filter(
    ({ verified, revoked, upgraded }) => verified && !revoked && !upgraded,
  );
  return (
    longestLasting(standing.flatMap(({ productId, expiresAt }) => ownedUntil(productId, expiresAt))) ??
    longestLasting((await Promise.all(standing.map(ownedByGrace))).flat())
  );
}

/** Reads what is owned, counting a purchase that the store may not list yet, then finishes what it granted. */
async function settle(bought: StoreTransaction[]): Promise<Ownership | null> {
  const ownership = await ownershipOf([...bought, ...(await appStore.getEntitlements())]);
  for (const { id, verified } of await appStore.getUnfinished()) if (verified) await appStore.finish(id);
  return ownership;
}

async function getProducts(): Promise<Product[]> {
  const storeIds = PRODUCT_IDS.map(storeIdOf);
  const products = await appStore.getProducts(storeIds);
  return productsOnSale(storeIds.map((storeId) => products.find(({ id }) => id === storeId)?.price));
}

async function purchase(productId: ProductId): Promise<PurchaseOutcome> {
  const result = await appStore.purchase(storeIdOf(productId));
  if (result.status !== 'success') return { status: result.status };
  const ownership = await settle([result.transaction]);
  if (!ownership) throw new Error('The App Store did not confirm the purchase.');
  return { status: 'purchased', ownership };
}

export function createDeviceBilling(): Billing {
  return {
    getProducts,
    purchase,
    restore: () => appStore.sync().then(() => settle([])),
    currentEntitlement: () => settle([]),
    onChange(listener) {
      const subscription = appStore.addListener('onTransaction', () => listener());
      return () => subscription.remove();
    },
    openSubscriptions: () => Linking.openURL('https://apps.apple.com/account/subscriptions'),
  };
}
