import type { Ownership, ProductId } from '@/domain/access';
import { DAY_MS } from '@/domain/day';
import { createSignal } from '@/runtime/signal';
import type { Billing, Product } from '@/services/billing/billing';

export type StoreMode = 'succeeds' | 'cancels' | 'pending' | 'fails' | 'hangs' | 'offline';
export type StoreAccount = { ownership: Ownership | null; awaitingApproval: ProductId | null };

export type BillingStandIn = {
  billing: Billing;
  /** Going to `succeeds` approves a pending purchase. */
  setMode: (mode: StoreMode) => void;
};

const PRODUCTS: Product[] = [
  { id: 'monthly', price: '$3.99' },
  { id: 'yearly', price: '$24.99' },
  { id: 'lifetime', price: '$59.99' },
];
const TERM_DAYS = { monthly: 30, yearly: 365 };

/** Its subscriptions do not renew, so that expiry can be tried. */
export function createBillingStandIn(
  wallMs: () => number,
  account: StoreAccount = { ownership: null, awaitingApproval: null },
  onChange?: () => void,
): BillingStandIn {
  const changes = createSignal();
  let mode: StoreMode = 'succeeds';

  async function reachStore(): Promise<void> {
    if (mode === 'fails' || mode === 'offline') throw new Error('The store is unreachable');
    if (mode === 'hangs') await new Promise(() => undefined);
  }

  function grant(productId: ProductId): Ownership {
    const expiresAt = productId === 'lifetime' ? null : wallMs() + TERM_DAYS[productId] * DAY_MS;
    if (account.ownership?.productId !== 'lifetime') account.ownership = { productId, expiresAt };
    account.awaitingApproval = null;
    onChange?.();
    return account.ownership;
  }

  async function owned(): Promise<Ownership | null> {
    await reachStore();
    return (account.ownership?.expiresAt ?? Infinity) > wallMs() ? account.ownership : null;
  }

  return {
    billing: {
      async getProducts() {
        if (mode === 'offline') await reachStore();
        return PRODUCTS;
      },
      async purchase(productId) {
        await reachStore();
        if (mode === 'cancels') return { status: 'cancelled' };
        if (mode === 'succeeds') return { status: 'purchased', ownership: grant(productId) };
        account.awaitingApproval = productId;
        return { status: 'pending' };
      },
      restore: owned,
      currentEntitlement: owned,
      onChange: changes.on,
      openSubscriptions: () => Promise.reject(new Error('A browser has no store account')),
    },
    setMode(next) {
      mode = next;
      if (mode !== 'succeeds' || !account.awaitingApproval) return;
      grant(account.awaitingApproval);
      changes.emit();
    },
  };
}
