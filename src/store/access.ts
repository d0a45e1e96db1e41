import { isAnyOf } from '@reduxjs/toolkit';

import type { Ownership, ProductId } from '@/domain/access';
import { withTimeout } from '@/runtime/timing';
import type { Product, PurchaseOutcome } from '@/services/billing/billing';
import { openEntitlementFile } from '@/storage/smallFiles';

import { entitlementLoaded, foregrounded, launched, storeAnswered } from './slices';
import { count } from './usage';
import type { Thunk, Wiring } from './wiring';

const STORE_LIMIT_MS = 10_000;

/** `slow` is not the end: the store's own sheet may still be up, and its answer is reported when it comes. */
export type StoreOutcome = PurchaseOutcome['status'] | 'restored' | 'nothingToRestore' | 'failed' | 'slow';
type Report = (outcome: StoreOutcome) => void;

function recordAnswer(ownership: Ownership | null): Thunk {
  return (dispatch, _, { services }) =>
    void dispatch(storeAnswered({ ownership, checkedAt: services.clock.wallMs() }));
}

function settle(outcome: Promise<StoreOutcome>, report?: Report): Thunk<Promise<void>> {
  return async (_, __, { services }) => {
    const stopWaiting = services.clock.timeouts.after(STORE_LIMIT_MS, () => report?.('slow'));
    const final = await outcome.catch((): StoreOutcome => 'failed');
    stopWaiting();
    report?.(final);
  };
}

/** A store that fails or hangs leaves the cache as it is. */
export function checkAccess(): Thunk<Promise<void>> {
  return async (dispatch, getState, { services: { billing, clock } }) => {
    const before = getState().entitlement;
    const answer = await withTimeout(clock.timeouts, STORE_LIMIT_MS, billing.currentEntitlement()).catch(
      () => undefined,
    );
    // A purchase made while this was under way is newer than a "nothing owned".
    const isOvertaken = answer === null && getState().entitlement !== before;
    if (answer !== undefined && !isOvertaken) dispatch(recordAnswer(answer));
  };
}

export function loadProducts(): Thunk<Promise<Product[]>> {
  return (_, __, { services }) =>
    withTimeout(services.clock.timeouts, STORE_LIMIT_MS, services.billing.getProducts());
}

export function purchase(productId: ProductId, report?: Report): Thunk<Promise<void>> {
  return (dispatch, _, { services }) => {
    const outcome = services.billing.purchase(productId).then((answer) => {
      if (answer.status !== 'purchased') return answer.status;
      dispatch(recordAnswer(answer.ownership));
      dispatch(count('purchase_completed'));
      return answer.status;
    });
    return dispatch(settle(outcome, report));
  };
}

export function restorePurchases(report: Report): Thunk<Promise<void>> {
  return (dispatch, _, { services }) => {
    const outcome = services.billing.restore().then((ownership) => {
      dispatch(recordAnswer(ownership));
      if (!ownership) return 'nothingToRestore';
      dispatch(count('purchase_restored'));
      return 'restored';
    });
    return dispatch(settle(outcome, report));
  };
}

export function openSubscriptions(): Thunk<Promise<void>> {
  return (_, __, { services }) => services.billing.openSubscriptions();
}

export async function keepAccess({ services, runtime, dispatch, getState, listen }: Wiring): Promise<void> {
  const file = openEntitlementFile(runtime.shelf);
  const write = (): Promise<void> => file.update(() => [getState().entitlement ?? []].flat());

  listen({ actionCreator: storeAnswered, effect: () => void runtime.save(write) });
  listen({ matcher: isAnyOf(launched, foregrounded), effect: () => dispatch(checkAccess()) });
  services.billing.onChange(() => void dispatch(checkAccess()));
  const [cached] = await file.read().catch(() => []);
  dispatch(entitlementLoaded(getState().entitlement ?? cached ?? null));
}
