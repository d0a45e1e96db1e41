import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { DAY_MS } from '@/domain/day';

import { AppStoreDouble } from '../../../dev/doubles/appStore';
import { androidBilling, iosBilling } from '../../../dev/doubles/launch';
import { PlayBillingDouble } from '../../../dev/doubles/playBilling';
import { ReactNativeDouble } from '../../../dev/doubles/reactNative';

const NOW = Date.UTC(2027, 0, 7);

beforeEach(() => vi.useFakeTimers({ now: NOW }));
afterEach(() => vi.useRealTimers());

describe.each([
  ['the App Store', AppStoreDouble, iosBilling, 'apps.apple.com'],
  ['Google Play', PlayBillingDouble, androidBilling, 'play.google.com'],
])('%s', (_name, Double, launch, host) => {
  it('reports the best of several products, and ignores one it does not know', async () => {
    const store = new Double();
    const billing = await launch(store);
    const best = [];
    for (const id of ['tip', 'yearly', 'monthly', 'lifetime']) {
      store.sell(`app.onemat.${id}`);
      best.push((await billing.currentEntitlement())?.productId);
    }
    expect(best).toEqual([undefined, 'yearly', 'yearly', 'lifetime']);
  });

  it('keeps lifetime when a subscription is bought on top of it', async () => {
    const store = new Double();
    store.sell('app.onemat.lifetime');
    const outcome = await (await launch(store)).purchase('monthly');
    expect(outcome.ownership).toEqual({ productId: 'lifetime', expiresAt: null });
  });

  it('lists what is on sale at the plain price, and fails when nothing is', async () => {
    const store = new Double();
    const billing = await launch(store);
    store.products.delete('app.onemat.yearly');
    expect(await billing.getProducts()).toEqual([
      { id: 'monthly', price: '¥600' },
      { id: 'lifetime', price: '¥9,800' },
    ]);
    await expect(billing.purchase('yearly')).rejects.toThrow('does not sell');
    store.products.clear();
    await expect(billing.getProducts()).rejects.toThrow('nothing on sale');
  });

  it('has no prices offline', async () => {
    const billing = await launch(Object.assign(new Double(), { online: false }));
    await expect(billing.getProducts()).rejects.toThrow();
  });

  it('opens its page of subscriptions', async () => {
    const system = new ReactNativeDouble();
    await (await launch(new Double(), system)).openSubscriptions();
    expect(system.openedUrls.map((url) => new URL(url).host)).toEqual([host]);
  });
});

describe('StoreKit', () => {
  let store, billing;
  beforeEach(async () => {
    store = new AppStoreDouble();
    billing = await iosBilling(store);
  });

  it('finishes a purchase, and one that arrived while the app was closed', async () => {
    await billing.purchase('monthly');
    expect(store.unfinished).toEqual([]);
    store.sell('app.onemat.yearly');
    expect(await billing.currentEntitlement()).toEqual({
      productId: 'yearly',
      expiresAt: NOW + 365 * DAY_MS,
    });
    expect(store.unfinished).toEqual([]);
  });

  it('grants a purchase that the entitlements do not list yet', async () => {
    store.module.getEntitlements = async () => [];
    expect(await billing.purchase('lifetime')).toMatchObject({ status: 'purchased' });
  });

  it('neither grants nor finishes what fails verification', async () => {
    store.signaturesHold = false;
    await expect(billing.purchase('lifetime')).rejects.toThrow('did not confirm');
    expect(await billing.currentEntitlement()).toBeNull();
    expect(store.unfinished).toHaveLength(1);
  });

  it.each(['revoked', 'upgraded'])('grants nothing for a transaction that is %s', async (flag) => {
    store.sell('app.onemat.yearly', { [flag]: true });
    expect(await billing.currentEntitlement()).toBeNull();
  });

  it('answers offline for a running subscription', async () => {
    store.sell('app.onemat.monthly');
    store.online = false;
    expect(await billing.currentEntitlement()).toMatchObject({ productId: 'monthly' });
  });

  it('keeps a lapsed subscription to the end of its grace period, and no longer', async () => {
    store.sell('app.onemat.monthly', { expiresAt: NOW - DAY_MS });
    expect(await billing.currentEntitlement()).toBeNull();
    store.graceEndsAt = NOW + 15 * DAY_MS;
    expect(await billing.currentEntitlement()).toEqual({
      productId: 'monthly',
      expiresAt: store.graceEndsAt,
    });
    vi.setSystemTime(store.graceEndsAt);
    expect(await billing.currentEntitlement()).toBeNull();
  });

  it('gives no answer when it cannot tell grace from expiry, unless something else is owned', async () => {
    store.sell('app.onemat.monthly', { expiresAt: NOW - DAY_MS });
    store.online = false;
    await expect(billing.currentEntitlement()).rejects.toThrow();
    store.sell('app.onemat.lifetime');
    expect(await billing.currentEntitlement()).toMatchObject({ productId: 'lifetime' });
  });
});

describe('Play Billing', () => {
  let play, billing;
  beforeEach(async () => {
    play = new PlayBillingDouble();
    billing = await androidBilling(play);
  });

  it('counts a subscription for a week from each time that Play lists it', async () => {
    expect((await billing.purchase('monthly')).ownership.expiresAt).toBe(NOW + 7 * DAY_MS);
    vi.setSystemTime(NOW + 20 * DAY_MS);
    expect((await billing.currentEntitlement()).expiresAt).toBe(NOW + 27 * DAY_MS);
    play.purchases = [];
    expect(await billing.currentEntitlement()).toBeNull();
  });

  it('gives no answer, rather than "nothing owned", when Play cannot be reached', async () => {
    play.online = false;
    await expect(billing.currentEntitlement()).rejects.toThrow();
  });

  it('acknowledges a purchase at once', async () => {
    await billing.purchase('lifetime');
    expect(play.purchases).toMatchObject([{ acknowledged: true }]);
  });

  it('grants a purchase whose acknowledgement fails, and acknowledges it at the next check', async () => {
    play.acknowledges = false;
    expect(await billing.purchase('yearly')).toMatchObject({ status: 'purchased' });
    play.acknowledges = true;
    await billing.currentEntitlement();
    expect(play.purchases).toMatchObject([{ acknowledged: true }]);
  });

  it('replaces the other subscription, so that nobody pays for both', async () => {
    await billing.purchase('yearly');
    expect((await billing.purchase('monthly')).ownership.productId).toBe('monthly');
    expect(play.purchases).toMatchObject([{ productIds: ['app.onemat.monthly'] }]);
  });

  it('sells lifetime beside a subscription', async () => {
    await billing.purchase('monthly');
    expect((await billing.purchase('lifetime')).ownership.productId).toBe('lifetime');
  });

  it.each(['purchased', 'pending'])('answers a second try at a %s product with that state', async (state) => {
    play.sell('app.onemat.lifetime', state);
    expect(await billing.purchase('lifetime')).toMatchObject({ status: state });
  });

  it('does not pass off an older product as a purchase in an unknown state', async () => {
    play.sell('app.onemat.monthly');
    play.sell('app.onemat.lifetime', 'unspecified');
    await expect(billing.purchase('lifetime')).rejects.toThrow('did not confirm');
  });
});
