import { expect, it } from 'vitest';

import { FREE_COURSE } from '@/data/courses';

import { msInto } from '../simulation/world';

import { launchPair } from './pair';

const MOVES = FREE_COURSE.moveIds.length;

it('started from the phone, paused, skipped, killed, resumed and finished out of range', async () => {
  const { phone, watch, apple, link, health, history, seconds } = await launchPair();
  await phone.start('watch', FREE_COURSE);
  await seconds(30.5);
  expect(apple.view.screen).toMatchObject({ kind: 'work', status: { heartRate: '112' } });
  expect(phone.screen().workout).toMatchObject({ role: 'mirroring', running: true, heartRate: 112 });

  await phone.tap('pause');
  await seconds(120);
  expect(apple.view.screen).toMatchObject({ kind: 'paused', glance: { progress: `1/${MOVES}` } });

  await apple.raiseWrist();
  await apple.tap('skip');
  await apple.tap('resume');
  await seconds(10);
  const { glance } = apple.view.screen;
  expect(glance.progress).toBe(`2/${MOVES}`);

  watch.kill();
  await seconds(60);
  await apple.raiseWrist();
  expect(apple.view.screen).toMatchObject({
    kind: 'paused',
    glance: { name: glance.name, countdown: glance.countdown },
  });

  link.setInRange(false);
  await apple.tap('resume');
  apple.lowerWrist();
  await seconds(FREE_COURSE.durationSec);
  expect(apple.view.screen).toMatchObject({
    kind: 'summary',
    stats: [{ value: `${MOVES - 1}/${MOVES}` }, {}, { value: '112' }],
  });
  expect([history(), apple.daemon.session, watch.isAlive()]).toEqual([[], null, false]);

  link.setInRange(true);
  await seconds(10);
  const [, skipped, rest] = FREE_COURSE.steps;
  const activeSec = FREE_COURSE.durationSec - skipped.seconds - rest.seconds;
  expect(phone.screen().workout).toBeNull();
  expect(history()).toMatchObject([
    { kind: 'completed', device: 'watch', activeSec, skipped: [skipped.moveId], bpm: 112, health: 'written' },
  ]);
  expect(health.records.entries).toMatchObject([
    { id: history()[0].id, writer: 'watch', durationSec: activeSec, kcal: history()[0].kcal },
  ]);
  expect(apple.saves).toHaveLength(1);
});

it('runs a whole workout with the wrist down, with a haptic for each kind of step', async () => {
  const { phone, apple, history, seconds } = await launchPair();
  await phone.start('watch');
  await seconds(92);
  expect(apple.haptics.join(' ')).toBe('stop start stop start retry start stop start success');
  expect(history()).toMatchObject([{ activeSec: 90, measured: true, health: 'written' }]);
});

it('starts alone, in its own language, and gives each workout its own id', async () => {
  const { apple, link, history, seconds } = await launchPair();
  link.setInRange(false);
  apple.localeTag = 'ja-JP';
  await apple.raiseWrist();
  expect(apple.view).toMatchObject({ language: 'ja', screen: { kind: 'idle' } });
  for (const length of [20, 30]) {
    await apple.tap('start');
    await seconds(length);
    for (const action of ['pause', 'end', 'savePartial', 'done']) await apple.tap(action);
    await seconds(1);
  }
  link.setInRange(true);
  await seconds(1);
  expect(history().map(({ activeSec }) => activeSec)).toEqual([30, 20]);
});

it('holds back what it queues at launch until the link is activated', async () => {
  const { watch, apple, link, history, seconds } = await launchPair();
  link.setInRange(false);
  await apple.raiseWrist();
  await apple.tap('start');
  await seconds(70);
  watch.kill();
  watch.faults.wallOffsetMs = 25 * 3_600_000;
  await apple.raiseWrist();
  watch.kill();
  link.setInRange(true);
  await seconds(1);
  expect(history()).toMatchObject([{ kind: 'partial', activeSec: 70 }]);
});

it('shows a failing disk, and saves again when it mends', async () => {
  const { phone, watch, apple, seconds } = await launchPair();
  await phone.start('watch');
  await seconds(5);
  apple.mishandles.writeFile = 'fails';
  await seconds(5);
  expect(apple.view).toMatchObject({ screen: { kind: 'work' }, notice: { dismiss: { action: 'dismiss' } } });
  apple.mishandles = {};
  await seconds(5.5);
  watch.disk.set('onemat+2Fhistory+2F2027-01.json.sb-1a2b+', '{"half');
  apple.crash();
  await seconds(1);
  expect(apple.view.notice).toBeNull();
  expect(Math.round(msInto(phone.screen().workout) / 1000)).toBe(15);
});

it.each([1, 2, 4, 6, 8, 10, 12, 14, 16, 18])(
  'killed at point %i of finishing, it leaves one row and one entry',
  async (fuse) => {
    const { phone, watch, apple, health, history, seconds } = await launchPair();
    await phone.start('watch', { ...FREE_COURSE, steps: [{ kind: 'work', moveId: 'squat', seconds: 4 }] });
    await seconds(4);
    watch.faults.fuse = fuse;
    await seconds(1);
    expect(watch.isAlive()).toBe(false);
    await apple.raiseWrist();
    if (apple.view.screen.kind === 'paused') await apple.tap('resume');
    await seconds(15);
    expect(history()).toMatchObject([{ kind: 'completed', activeSec: 4, health: 'written' }]);
    expect(health.records.entries).toMatchObject([{ id: history()[0].id, writer: 'watch' }]);
    expect(apple.daemon.session).toBeNull();
  },
);
