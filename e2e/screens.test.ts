import { expect } from '@playwright/test';
import { source as axeSource } from 'axe-core';

import { test } from './devPage';
import { doubleText, layoutFaults } from './layout';
import { everyday } from './routes/everyday';
import { mishaps } from './routes/mishaps';
import { beginTour, type Stop } from './tour';

test.describe.configure({ timeout: 300_000 });

async function runAxe({ name, device, app }: Stop) {
  const { violations } = await app.frame
    .locator('body')
    .evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  expect.soft(serious, `${device}, ${name}`).toEqual([]);
}

async function checkAtDoubleText({ name, device, app }: Stop) {
  const body = app.frame.locator('body');
  await body.evaluate(doubleText);
  expect.soft(await body.evaluate(layoutFaults), `${device}, ${name}`).toEqual([]);
}

for (const [routeName, walk] of Object.entries({ everyday, mishaps })) {
  for (const [colorScheme, face] of [
    ['light', 'Round'],
    ['dark', 'Rectangular'],
  ] as const) {
    test(`${routeName}: axe finds nothing serious in the ${colorScheme} theme`, async ({ page }) => {
      await page.emulateMedia({ colorScheme });
      await page.addInitScript(axeSource);
      await walk(await beginTour(page, { language: 'en', width: 390, height: 844, face }, runAxe));
    });
  }

  for (const language of ['en', 'ja', 'zh'] as const) {
    test(`${routeName}: at 320 wide with 200% text in ${language}, text wraps and every control can be reached`, async ({
      page,
    }) => {
      await walk(
        await beginTour(page, { language, width: 320, height: 568, face: 'Round' }, checkAtDoubleText),
      );
    });
  }
}
