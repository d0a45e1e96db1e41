import type { Page } from '@playwright/test';

import type { Language } from '../src/domain/language';
import { i18n } from '../src/localization/i18n';
import { WATCH_TEXT } from '../src/localization/watchText';

import { type App, appIn, panelOf } from './devPage';

type Setting = { language: Language; width: number; height: number; face: 'Round' | 'Rectangular' };
export type Stop = { name: string; device: 'Phone' | 'Watch'; app: App };

export type Tour = Awaited<ReturnType<typeof beginTour>>;

/** Opens both apps for a route, which walks through their screens and has `look` called at each. */
export async function beginTour(
  page: Page,
  { language, width, height, face }: Setting,
  look: (stop: Stop) => Promise<void>,
) {
  const t = i18n.getFixedT(language);
  const { words } = WATCH_TEXT[language];
  const panel = panelOf(page);
  const phone = appIn(page.frameLocator('iframe[title=Phone]'));
  const watch = appIn(page.frameLocator('iframe[title=Watch]'));

  async function stop(name: string, app: App, landmark) {
    await landmark.last().waitFor();
    await app.frame.locator('body').evaluate(async () => {
      await document.fonts.ready;
      const passing = document
        .getAnimations()
        .filter(({ effect }) => effect.getTiming().iterations !== Infinity);
      await Promise.allSettled(passing.map(({ finished }) => finished));
    });
    await look({ name, app, device: app === phone ? 'Phone' : 'Watch' });
  }

  await page.goto('/');
  await page.addStyleTag({ content: `#phone { width: ${width}px; height: ${height}px }` });
  await panel.choose('Language', t('settings.languageName'));
  await panel.choose('Watch face', face);
  return { page, panel, phone, watch, t, words, stop };
}
