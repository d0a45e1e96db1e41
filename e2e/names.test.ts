import { expect } from '@playwright/test';

import { MOVES } from '../src/data/moves';
import { MOVE_IDS } from '../src/domain/moveId';
import { i18n } from '../src/localization/i18n';
import { WATCH_TEXT } from '../src/localization/watchText';

import { test } from './devPage';
import { doubleText, layoutFaults } from './layout';
import { plantWorkoutOnWatch } from './sabotage';

function briefStepsOf(moveId) {
  const side = MOVES[moveId].sided ? 'left' : undefined;
  return ['rest', 'work'].map((kind) => ({ kind, moveId, seconds: 1, side }));
}

/** Notes each text that the round face shows, and those that touch its ring or push the buttons off it. */
function watchTheFace() {
  const [seen, crowded] = [new Set(), new Set()];
  const radius = innerWidth / 2;
  new MutationObserver(() => {
    for (const element of document.querySelectorAll('[data-testid=move-name], [data-testid=next-move]')) {
      const range = new Range();
      range.selectNodeContents(element);
      const reaches = [...range.getClientRects()].flatMap(({ left, right, top, height }) =>
        [left, right].map((x) => Math.hypot(x - radius, Math.abs(top + height / 2 - radius) + height / 4)),
      );
      const buttonsEnd = [...document.querySelectorAll('button')].at(-1).getBoundingClientRect().bottom;
      seen.add(element.textContent);
      if (Math.max(...reaches) > (radius * 88) / 96 || buttonsEnd > innerHeight * 0.98)
        crowded.add(element.textContent);
    }
  }).observe(document.body, { characterData: true, childList: true, subtree: true });
  window.report = () => ({ seen: seen.size, crowded: [...crowded] });
}

for (const language of ['en', 'ja', 'zh'] as const) {
  const t = i18n.getFixedT(language);
  const { actions } = WATCH_TEXT[language].words;
  const longestFirst = MOVE_IDS.toSorted((a, b) => t(`moves.${b}.name`).length - t(`moves.${a}.name`).length);

  test(`in ${language} the longest name fits a small phone at 200%, and every name fits the round watch`, async ({
    page,
    phone,
    watch,
    panel,
  }) => {
    const [phoneBody, watchBody] = [phone, watch].map((app) => app.frame.locator('body'));
    await page.addStyleTag({ content: '#phone { width: 320px; height: 568px }' });
    await plantWorkoutOnWatch(page, watch, longestFirst.flatMap(briefStepsOf));
    await panel.choose('Language', t('settings.languageName'));

    await phone.button(t('player.resume')).waitFor();
    await panel.set('Watch in range', false);
    await phone.press(t('player.resume'));
    await expect(phone.id('next-move')).toHaveText(t(`moves.${longestFirst[0]}.name`));
    await phoneBody.evaluate(doubleText);
    expect(await phoneBody.evaluate(layoutFaults)).toEqual([]);
    await expect(phone.button(t('player.end'))).toBeInViewport({ ratio: 1 });

    await watchBody.evaluate(watchTheFace);
    await panel.choose('Speed', '10×');
    await watch.press(actions.resume);
    await watch.button(actions.done).waitFor();
    const { seen, crowded } = await watchBody.evaluate(() => window.report());
    expect(crowded).toEqual([]);
    expect(seen).toBeGreaterThanOrEqual(MOVE_IDS.length);
  });
}
