import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';

import { COURSES } from '@/data/courses';
import { DAY_MS } from '@/domain/day';

import { installPhoneApp } from '../../dev/simulation/phoneApp';
import { createWorld } from '../../dev/simulation/world';

import { loadProducts, purchase, restorePurchases } from './access';
import { selectFullAccess } from './selectors';
import { startCourse, tap } from './workoutCommands';

const PAID = COURSES.find((course) => !course.isFree);

let world, app, store, outcomes;
const report = (outcome) => outcomes.push(outcome);

async function install() {
  outcomes = [];
  world = createWorld();
  app = installPhoneApp(world);
  store = await app.launch();
}
beforeEach(install);

const isUnlocked = () => selectFullAccess(store.getState());
const startPaid = (on = 'phone') => store.dispatch(startCourse(PAID, on));
const launchWith = async (billing) =>
  (store = await app.launch({ billing: { ...app.appStore.billing, ...billing } }));

test.each(['phone', 'watch'])('a locked course does not start on the %s', async (on) => {
  await world.watch.launch();
  expect([await startPaid(on), world.watch.screen().workout]).toEqual(['locked', null]);
});

test.each([
  ['succeeds', 'purchased', true],
  ['cancels', 'cancelled', false],
  ['pending', 'pending', false],
  ['fails', 'failed', false],
  ['hangs', 'slow', false],
])('buying from a store that %s ends as %s', async (mode, outcome, unlocks) => {
  app.appStore.setMode(mode);
  void store.dispatch(purchase('monthly', report));
  await world.seconds(10);
  expect([...outcomes, isUnlocked()]).toEqual([outcome, unlocks]);
});

test('a pending purchase unlocks when the store reports it', async () => {
  app.appStore.setMode('pending');
  await store.dispatch(purchase('yearly'));
  app.appStore.setMode('succeeds');
  await world.seconds(0);
  expect(isUnlocked()).toBe(true);
});

test.each([
  ['succeeds', 'purchased', true],
  ['pending', 'pending', false],
])('a store that %s after the time-out is still heard', async (mode, outcome, unlocks) => {
  app.appStore.setMode(mode);
  const { billing } = app.appStore;
  await launchWith({
    purchase: (id) => new Promise((done) => world.time.after(90_000, () => done(billing.purchase(id)))),
  });
  void store.dispatch(purchase('lifetime', report));
  await world.seconds(90);
  expect([...outcomes, isUnlocked()]).toEqual(['slow', outcome, unlocks]);
});

test('prices that never come time out', async () => {
  await launchWith({ getProducts: () => new Promise(() => {}) });
  const outcome = store.dispatch(loadProducts()).catch((error) => error.message);
  await world.seconds(10);
  expect(await outcome).toBe('No answer in 10000 ms');
});

test('restoring finds nothing, and then what was bought before a reinstall', async () => {
  await store.dispatch(restorePurchases(report));
  await store.dispatch(purchase('monthly'));
  await world.seconds(0);
  world.phone.disk.clear();
  await launchWith({ currentEntitlement: async () => null });
  expect(isUnlocked()).toBe(false);
  await store.dispatch(restorePurchases(report));
  expect([...outcomes, isUnlocked()]).toEqual(['nothingToRestore', 'restored', true]);
});

test('a fresh answer outranks the cache: a refund locks, and a grace period stays open', async () => {
  await store.dispatch(purchase('lifetime'));
  let answer = null;
  await launchWith({ currentEntitlement: async () => answer });
  expect(isUnlocked()).toBe(false);
  answer = { productId: 'monthly', expiresAt: world.phone.wallMs() - DAY_MS };
  app.setInFront(true);
  await world.seconds(0);
  expect(isUnlocked()).toBe(true);
});

test('Start never waits for the store, and a workout once started can be finished', async () => {
  await store.dispatch(purchase('monthly'));
  app.appStore.setMode('hangs');
  world.phone.faults.wallOffsetMs = 30 * DAY_MS - 10_000;
  expect(await startPaid()).toBe('started');
  await world.seconds(20);
  store = await app.launch();
  store.dispatch(tap('continue'));
  await world.seconds(PAID.durationSec);
  expect([isUnlocked(), store.getState().workouts.sessions[0].kind]).toEqual([false, 'completed']);
});

test('offline, access lasts exactly until the cached end, in any time zone and however the clock moves', async () => {
  const TERM_DAYS = { monthly: 30, yearly: 365, lifetime: Infinity };
  const visit = fc.tuple(
    fc.constantFrom(-400, -1, 0, 29.99, 30, 31, 364.99, 365, 9000),
    fc.integer({ min: -720, max: 840 }),
    fc.boolean(),
  );
  const followsTheCache = fc.asyncProperty(
    fc.constantFrom(...Object.keys(TERM_DAYS)),
    fc.array(visit),
    async (productId, visits) => {
      await install();
      await store.dispatch(purchase(productId));
      await world.seconds(0);
      app.appStore.setMode('fails');
      for (const [days, offset, relaunches] of visits) {
        Object.assign(world.phone.faults, {
          wallOffsetMs: Math.round(days * DAY_MS),
          utcOffsetMinutes: () => offset,
        });
        if (relaunches) store = await app.launch();
        else app.setInFront(true);
        expect(isUnlocked()).toBe(days < TERM_DAYS[productId]);
      }
    },
  );
  await fc.assert(followsTheCache, { seed: 9, numRuns: 60 });
});
