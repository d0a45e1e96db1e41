import { beforeEach, describe, expect, it, vi } from 'vitest';

import { BILLING_RIGS } from './billingRigs';

describe.each(Object.entries(BILLING_RIGS))('billing on %s', (_name, setUp) => {
  let store, billing;
  beforeEach(async () => {
    store = setUp();
    billing = await store.install();
  });

  it('offers the three products, each with a price', async () => {
    const price = expect.stringMatching(/\d/);
    expect(await billing.getProducts()).toEqual(
      ['monthly', 'yearly', 'lifetime'].map((id) => ({ id, price })),
    );
  });

  it('has nothing to restore at first', async () => {
    expect([await billing.currentEntitlement(), await billing.restore()]).toEqual([null, null]);
  });

  it.each(['monthly', 'yearly', 'lifetime'])(
    'sells %s, and restores it after a reinstall',
    async (productId) => {
      const expiresAt = productId === 'lifetime' ? null : expect.toSatisfy((at) => at > Date.now());
      const ownership = { productId, expiresAt };
      expect(await billing.purchase(productId)).toEqual({ status: 'purchased', ownership });
      expect(await billing.currentEntitlement()).toEqual(ownership);
      expect(await (await store.install()).restore()).toEqual(ownership);
    },
  );

  it('unlocks nothing when the user cancels', async () => {
    store.setShopper('cancels');
    expect(await billing.purchase('yearly')).toEqual({ status: 'cancelled' });
    expect(await billing.currentEntitlement()).toBeNull();
  });

  it('rejects a purchase that the store refuses', async () => {
    store.setShopper('isDeclined');
    await expect(billing.purchase('yearly')).rejects.toThrow();
    store.setShopper('pays');
    expect(await billing.currentEntitlement()).toBeNull();
  });

  it('unlocks a pending purchase only once it is approved, and tells those still listening', async () => {
    store.setShopper('needsApproval');
    expect(await billing.purchase('lifetime')).toEqual({ status: 'pending' });
    expect(await billing.currentEntitlement()).toBeNull();

    const [listening, gone] = [vi.fn(), vi.fn()];
    billing.onChange(listening);
    billing.onChange(gone)();
    store.approve();
    await vi.waitFor(() => expect(listening).toHaveBeenCalled());
    expect(gone).not.toHaveBeenCalled();
    expect(await billing.currentEntitlement()).toEqual({ productId: 'lifetime', expiresAt: null });
  });

  it('rejects, rather than answering "nothing", when the store cannot be reached', async () => {
    store.goOffline();
    await expect(billing.purchase('monthly')).rejects.toThrow();
    await expect(billing.restore()).rejects.toThrow();
  });
});
