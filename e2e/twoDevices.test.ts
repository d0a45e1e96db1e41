import { expect } from '@playwright/test';

import { countdownsOf, expectOneRowAndOneEntry, playToSummary, startFreeCourse, test } from './devPage';
import { loseEveryMessage } from './sabotage';

test('the watch, killed mid-move, resumes within a second', async ({ page, phone, watch, panel }) => {
  await startFreeCourse(phone, 'watch');
  await watch.press('Skip');
  await expect.poll(watch.secondsLeft).toBeLessThan(28);
  const seen = await countdownsOf(page, watch);
  await panel.press('Kill watch app');
  await expect(watch.text('Paused')).toBeVisible();
  const before = seen.at(-1);
  expect(Math.abs((await watch.secondsLeft()) - before)).toBeLessThanOrEqual(1);
  await expect(phone.button('Resume')).toBeVisible();
  await watch.press('Resume');
  await expect.poll(phone.secondsLeft).toBeLessThan(before - 1);
});

test('killing the phone while the watch leads changes nothing on the watch', async ({
  phone,
  watch,
  panel,
}) => {
  await startFreeCourse(phone, 'watch');
  await watch.press('Skip');
  await panel.press('Kill phone app');
  await expect(phone.text('On your watch')).toBeVisible();
  const after = await watch.secondsLeft();
  await expect.poll(watch.secondsLeft).toBeLessThan(after);
  await expect(watch.id('move-name')).toHaveText('March in place');
  await phone.press('Resume');
  await expect(phone.button('Continue on phone')).toBeVisible();
});

for (const leaderName of ['phone', 'watch'] as const) {
  test(`the mirror pauses, skips, resumes and ends a workout that the ${leaderName} leads`, async ({
    phone,
    watch,
  }) => {
    const [leader, mirror] = leaderName === 'phone' ? [phone, watch] : [watch, phone];
    await startFreeCourse(phone, leaderName);
    await mirror.press('Pause');
    await expect(leader.text('Paused')).toBeVisible();
    await expect(mirror.button('Resume')).toBeVisible();
    await mirror.press('Skip');
    await expect(leader.id('move-name')).toHaveText('March in place');
    await expect(mirror.id('countdown')).toHaveText('30');
    await mirror.press('Resume');
    await expect.poll(leader.secondsLeft).toBeLessThan(30);
    await mirror.press('Pause');
    await expect(mirror.button('Resume')).toBeVisible();
    await mirror.press('End');
    await mirror.press('Save partial');
    await expect(leader.button('Done')).toBeVisible();
    await expect(mirror.button('Done')).toBeVisible();
  });
}

test('a running workout is handed over both ways, with one tap each', async ({ phone, watch, panel }) => {
  await startFreeCourse(phone);
  await phone.press('Continue on watch');
  await expect(watch.id('heart-rate')).toHaveText(/^\d+$/);
  await phone.press('Continue on phone');
  await watch.press('Continue here');
  await expect(phone.text('On your watch')).toBeVisible();
  await playToSummary(phone, panel);
  await expect(phone.id('summary-duration')).toHaveText('8:00');
  await phone.press('Done');
  await expectOneRowAndOneEntry(phone, panel);
});

test('the phone takes over from a dead watch', async ({ phone, watch, panel }) => {
  await startFreeCourse(phone, 'watch');
  await panel.set('Watch in range', false);
  await panel.press('Kill watch app');
  await expect(phone.text('Link to your watch lost')).toBeVisible();
  await phone.press('Continue on phone');
  await playToSummary(phone, panel);
  await panel.set('Watch in range', true);
  await expect(watch.button('Done')).toBeVisible();
  await phone.press('Done');
  await expectOneRowAndOneEntry(phone, panel);
});

test('a workout started and finished out of range arrives once', async ({ phone, watch, panel }) => {
  await panel.set('Watch in range', false);
  await watch.press('Start');
  await playToSummary(watch, panel);
  await phone.tab('History');
  await expect(phone.text('No workouts yet')).toBeVisible();
  await panel.set('Watch in range', true);
  await expectOneRowAndOneEntry(phone, panel);
});

test('over a flaky link, with each app killed three times, there is one row and one entry', async ({
  phone,
  watch,
  panel,
}) => {
  await startFreeCourse(phone, 'watch');
  await panel.set('Flaky link', true);
  await panel.choose('Speed', '10×');
  for (let round = 0; round < 3; round += 1) {
    await panel.press('Kill phone app');
    await panel.press('Kill watch app');
    await expect(phone.button('Resume')).toBeVisible();
    await watch.press('Resume');
    await expect(watch.id('heart-rate')).toHaveText(/^\d+$/);
  }
  await playToSummary(watch, panel);
  await panel.press('Kill watch app');
  await panel.press('Kill phone app');
  await expectOneRowAndOneEntry(phone, panel);
  await expect(panel.healthEntries).toContainText('8:00');
});

test('Start on watch follows the link, with its reason', async ({ phone, panel }) => {
  await phone.id('suggestion').click();
  await panel.set('Watch in range', false);
  await expect(phone.button('Start on watch')).toBeDisabled();
  await expect(phone.text('Open the app on your watch')).toBeVisible();
  await panel.set('Watch in range', true);
  await expect(phone.button('Start on watch')).toBeEnabled();
});

test('a watch that does not answer leaves the choices, and no empty workout', async ({ page, phone }) => {
  await loseEveryMessage(page);
  await phone.id('suggestion').click();
  await phone.press('Start on watch');
  await expect(phone.frame.getByRole('dialog').getByRole('button')).toHaveText([
    'Try again',
    'Start on phone',
    'Cancel',
  ]);
  await phone.press('Cancel');
  await phone.press('Back');
  await expect(phone.text('See the course')).toBeVisible();
});

test('a workout kept for later is asked about before a second one starts', async ({ phone, watch }) => {
  await startFreeCourse(phone);
  await phone.press('Skip');
  await phone.press('End');
  await phone.press('Keep for later');
  await expect(phone.button('Resume')).toBeVisible();
  await phone.id('suggestion').click();
  await phone.press('Start on watch');
  await phone.press('Discard');
  await expect(phone.id('move-name')).toHaveText('Get ready');
  await expect(watch.id('heart-rate')).toBeVisible();
});
