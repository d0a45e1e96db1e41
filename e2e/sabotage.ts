import type { Page } from '@playwright/test';

import { createWorld, SHORT_COURSE } from '../dev/simulation/world';
import type { Step } from '../src/domain/course';

import { type App, panelOf, PLANTED_ERROR } from './devPage';

/** The files go in as the app next launches, because a running app would write over them. */
export async function plantAtLaunch(page: Page, app: App, files: Record<string, string>) {
  const origin = await app.frame.locator('body').evaluate(() => location.origin);
  await page.addInitScript(
    (plant) => {
      if (location.origin !== plant.origin || localStorage.getItem(plant.id)) return;
      Object.assign(localStorage, plant.files, { [plant.id]: 'planted' });
    },
    { origin, files, id: crypto.randomUUID() },
  );
}

/** Relaunches the watch, paused at the start of a workout of these steps. */
export async function plantWorkoutOnWatch(page: Page, watch: App, steps: Step[]) {
  const { watch: twin } = createWorld();
  twin.faults.wallOffsetMs = Date.now() - twin.wallMs();
  await twin.launch();
  await twin.start('watch', { ...SHORT_COURSE, steps });
  await plantAtLaunch(page, watch, Object.fromEntries(twin.disk));
  await panelOf(page).press('Kill watch app');
}

export async function loseEveryMessage(page: Page) {
  await page.evaluate(() => (Math.random = () => 0));
  await panelOf(page).set('Flaky link', true);
}

/** Makes the Player throw as it looks up the next move, until the returned function is called. */
export async function breakThePlayer(phone: App) {
  const body = phone.frame.locator('body');
  await body.evaluate((_, message) => {
    const { findIndex } = Array.prototype;
    const breakOnSteps = function (...args) {
      if (window.isBroken && this[0]?.moveId) throw new RangeError(message);
      return findIndex.apply(this, args);
    };
    Object.assign(Array.prototype, { findIndex: breakOnSteps });
    window.isBroken = true;
  }, PLANTED_ERROR);
  return () => body.evaluate(() => (window.isBroken = false));
}
