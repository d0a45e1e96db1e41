import type { Page } from '@playwright/test';

import type { Language } from '../src/domain/language';
import { i18n } from '../src/localization/i18n';
import { WATCH_TEXT } from '../src/localization/watchText';

import { type App, appIn, panelOf } from './devPage';
import { plantAtLaunch } from './sabotage';

type Setting = { language: Language; width: number; height: number; face: 'Round' | 'Rectangular' };
export type Stop = { name: string; device: 'Phone' | 'Watch'; app: App };

/** Walks through every screen and state of both apps, and stops at each. */
export async function tour(
  page: Page,
  { language, width, height, face }: Setting,
  look: (stop: Stop) => Promise<void>,
) {
  const t = i18n.getFixedT(language);
  const { actions } = WATCH_TEXT[language].words;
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
  await panel.choose('Health access', 'Denied');
  await stop('notice', phone, phone.button(t('notice.accept')));
  await stop('idle', watch, watch.button(actions.start));
  await phone.press(t('notice.accept'));
  await stop('today-first', phone, phone.id('suggestion'));
  await phone.tab(t('tabs.history'));
  await stop('history-empty', phone, phone.text(t('history.empty')));
  await phone.tab(t('tabs.settings'));
  await stop('settings', phone, phone.text(t('settings.voice')));
  for (const name of ['terms', 'privacy', 'credits'] as const) {
    await phone.press(t(`pages.${name}.title`));
    await stop(name, phone, phone.button(t('common.back')));
    await phone.press(t('common.back'));
  }

  await phone.tab(t('tabs.courses'));
  await stop('courses', phone, phone.id('course-row'));
  await phone.id('course-row').nth(1).click();
  await stop('paywall', phone, phone.text('$59.99'));
  await panel.choose('Store', 'Fails');
  await phone.press(t('paywall.restore'));
  await stop('paywall-error', phone, phone.text(t('paywall.outcomes.failed')));
  await phone.press(t('common.close'));
  await stop('course-locked', phone, phone.button(t('course.unlock')));

  await plantAtLaunch(page, phone, { 'onemat/usage': 'cut o' });
  await panel.press('Add sample history');
  await stop('trouble', phone, phone.text(t('troubles.dataSetAside')));
  await phone.press(t('common.ok'));
  await phone.id('suggestion').click();
  await stop('course', phone, phone.button(t('course.startOnPhone')));
  await phone.text(t('moves.glute_bridge.name')).click();
  await stop('move', phone, phone.text(t('course.easier')));
  await phone.press(t('common.close'));

  await phone.press(t('course.startOnWatch'));
  await stop('rest', watch, watch.id('heart-rate'));
  await stop('rest-mirroring', phone, phone.id('heart-rate'));
  await watch.press(actions.skip);
  await stop('work-mirroring', phone, phone.id('next-move'));
  await stop('work', watch, watch.id('next-move'));
  await watch.press(actions.pause);
  await stop('paused', watch, watch.button(actions.resume));
  await watch.press(actions.end);
  await stop('end', watch, watch.button(actions.discard));
  await watch.press(actions.keepForLater);
  await stop('kept', watch, watch.button(actions.resume));
  await panel.set('Watch in range', false);
  await stop('link-lost', phone, phone.text(t('player.linkLost')));
  await phone.press(t('player.continueOnPhone'));
  await panel.set('Watch in range', true);
  while ((await phone.id('move-progress').textContent()) !== '10/11') await phone.press(t('player.skip'));
  await stop('work', phone, phone.id('caption'));
  await stop('work-mirroring', watch, watch.button(actions.takeOver));
  await phone.press(t('player.pause'));
  await stop('paused', phone, phone.button(t('player.resume')));
  await phone.press(t('player.end'));
  await stop('end', phone, phone.button(t('player.discard')));
  await phone.press(t('player.keepForLater'));
  await stop('today', phone, phone.button(t('player.resume')));

  await phone.id('suggestion').click();
  await phone.press(t('course.startOnPhone'));
  await stop('second-workout', phone, phone.text(t('course.busy')));
  await phone.press(t('player.savePartial'));
  await stop('rest', phone, phone.id('caption'));
  await stop('rest-mirroring', watch, watch.button(actions.takeOver));
  for (let skips = 0; skips < 2; skips += 1) await phone.press(t('player.skip'));
  await panel.choose('Speed', '60×');
  await stop('summary', phone, phone.text(t('summary.denied')));
  await stop('summary', watch, watch.button(actions.done));
  await phone.press(t('common.done'));
  await phone.tab(t('tabs.history'));
  await stop('history', phone, phone.id('history-row'));
  await phone.id('history-row').first().getByRole('button').click();
  await stop('delete', phone, phone.text(t('history.deleteTitle')));
}
