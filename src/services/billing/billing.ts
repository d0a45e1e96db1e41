import type { Ownership, ProductId } from '@/domain/access';
import type { Unsubscribe } from '@/runtime/ports';

export type Product = { id: ProductId; price: string };

export type PurchaseOutcome =
  { status: 'purchased'; ownership: Ownership } | { status: 'pending' } | { status: 'cancelled' };

/** Every call rejects when the store is absent, unreachable or refuses. Null means that nothing is owned. */
export type Billing = {
  getProducts: () => Promise<Product[]>;
  purchase: (productId: ProductId) => Promise<PurchaseOutcome>;
  restore: () => Promise<Ownership | null>;
  currentEntitlement: () => Promise<Ownership | null>;
  /** An approval, renewal or refund happened: ask `currentEntitlement` again. */
  onChange: (listener: () => void) => Unsubscribe;
  openSubscriptions: () => Promise<void>;
};
