import { expect } from '@playwright/test';
import { source as axeSource } from 'axe-core';

import { test } from './devPage';
import { doubleText, layoutFaults } from './layout';
import { tour } from './tour';

test.describe.configure({ timeout: 300_000 });

for (const [colorScheme, face] of [
  ['light', 'Round'],
  ['dark', 'Rectangular'],
] as const) {
  test(`axe finds nothing serious on any screen in the ${colorScheme} theme`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await page.addInitScript(axeSource);
    await tour(page, { language: 'en', width: 390, height: 844, face }, async ({ name, device, app }) => {
      const { violations } = await app.frame
        .locator('body')
        .evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
      const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
      expect
        .soft(
          serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
          `${device}, ${name}`,
        )
        .toEqual([]);
    });
  });
}

for (const language of ['en', 'ja', 'zh'] as const) {
  test(`at 320 wide with 200% text in ${language}, text wraps and every control can be reached`, async ({
    page,
  }) => {
    await tour(page, { language, width: 320, height: 568, face: 'Round' }, async ({ name, device, app }) => {
      const body = app.frame.locator('body');
      await body.evaluate(doubleText);
      expect.soft(await body.evaluate(layoutFaults), `${device}, ${name}`).toEqual([]);
    });
  });
}
