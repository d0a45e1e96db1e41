import { expect } from '@playwright/test';

import { createWorld, SHORT_COURSE } from '../dev/simulation/world';
import { MOVES } from '../src/data/moves';
import { MOVE_IDS } from '../src/domain/moveId';
import { i18n } from '../src/localization/i18n';
import { WATCH_TEXT } from '../src/localization/watchText';

import { test } from './devPage';
import { doubleText, layoutFaults } from './layout';

/** The storage of a watch that is paused at the start of a workout of these moves. */
async function watchAboutToDo(moveIds) {
  const { watch } = createWorld();
  const steps = moveIds.flatMap((moveId) =>
    ['rest', 'work'].map((kind) => ({
      kind,
      moveId,
      seconds: 1,
      side: MOVES[moveId].sided ? 'left' : undefined,
    })),
  );
  watch.faults.wallOffsetMs = Date.now() - watch.wallMs();
  await watch.launch();
  await watch.start('watch', { ...SHORT_COURSE, steps });
  return Object.fromEntries(watch.disk);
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
    await watchBody.evaluate(
      (_, files) => void Object.assign(localStorage, files),
      await watchAboutToDo(longestFirst),
    );
    await panel.press('Kill watch app');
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
