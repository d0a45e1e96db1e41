import { plantAtLaunch } from '../sabotage';
import type { Tour } from '../tour';

/** From the first launch, through a workout on each device, to History. */
export async function everyday({ page, panel, phone, watch, t, words: { actions }, stop }: Tour) {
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
