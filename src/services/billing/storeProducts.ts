import { PRODUCT_IDS, type Ownership, type ProductId } from '@/domain/access';

import type { Product } from './billing';

/** The product's id in App Store Connect and in Play Console. */
export function storeIdOf(productId: ProductId): string {
  return `app.onemat.${productId}`;
}

export function productIdOf(storeId: string): ProductId | undefined {
  return PRODUCT_IDS.find((productId) => storeIdOf(productId) === storeId);
}

/** Takes one price for each of `PRODUCT_IDS`, missing where the store does not sell it. */
export function productsOnSale(prices: (string | undefined)[]): Product[] {
  const products = PRODUCT_IDS.flatMap((id, index) => (prices[index] ? [{ id, price: prices[index] }] : []));
  if (products.length === 0) throw new Error('The store has nothing on sale.');
  return products;
}

export function longestLasting(owned: Ownership[]): Ownership | null {
  const end = ({ expiresAt }: Ownership): number => expiresAt ?? Number.MAX_SAFE_INTEGER;
  const term = ({ productId }: Ownership): number => PRODUCT_IDS.indexOf(productId);
  return [...owned].sort((a, b) => end(b) - end(a) || term(b) - term(a))[0] ?? null;
}
