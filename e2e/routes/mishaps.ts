import { breakThePlayer, loseEveryMessage, plantWorkoutOnWatch } from '../sabotage';
import type { Tour } from '../tour';

/** A switch of sides that comes at once, and outlasts the stops made in it. */
const LONG_SWITCH = [
  { kind: 'work', side: 'left', seconds: 1 },
  { kind: 'rest', side: 'right', seconds: 40 },
  { kind: 'work', side: 'right', seconds: 60 },
].map((step) => ({ ...step, moveId: 'supine_hamstring_stretch' }));

/** The states that pass quickly, or that come only when something goes wrong. */
export async function mishaps({ page, panel, phone, watch, t, words, stop }: Tour) {
  await phone.press(t('notice.accept'));
  await panel.choose('Store', 'Offline');
  await phone.tab(t('tabs.courses'));
  await phone.id('course-row').nth(1).click();
  await stop('paywall-no-prices', phone, phone.text(t('paywall.noPrices')));
  await panel.choose('Store', 'Succeeds');
  await phone.press(t('common.tryAgain'));
  await phone.press(t('paywall.monthly.buy', { price: '$3.99' }));

  await loseEveryMessage(page);
  await phone.press(t('course.startOnWatch'));
  await stop('watch-starting', phone, phone.text(t('course.waiting')));
  await stop('watch-unanswered', phone, phone.text(t('course.unansweredNote')));
  await phone.press(t('common.cancel'));
  await panel.set('Flaky link', false);
  await phone.press(t('common.back'));
  await phone.tab(t('tabs.today'));

  await page.route(/voice\//, () => {});
  await plantWorkoutOnWatch(page, watch, LONG_SWITCH);
  await phone.press(t('player.resume'));
  await stop('switch-sides', watch, watch.text(words.switch));
  await phone.press(t('player.continueOnPhone'));
  await stop('switch-sides', phone, phone.text(t('player.switchNote')));
  await phone.press(t('player.skip'));
  await stop('voice-banner', phone, phone.id('voice-banner'));

  await breakThePlayer(phone);
  await stop('crash', phone, phone.text(t('crash.title')));
  await stop('paused-on-phone', watch, watch.text(words.pausedOnPhone));
  await panel.set('Watch in range', false);
  await stop('link-lost', watch, watch.text(words.linkLost));
  await watch.press(words.actions.end);
  await watch.press(words.actions.discard);
  for (let day = 0; day < 32; day += 1) await panel.press('Next day');
  await stop('locked', watch, watch.text(words.locked));
}
