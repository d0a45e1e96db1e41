import { describe, expect, it } from 'vitest';

import { COURSES } from '@/data/courses';

import { SHORT_COURSE } from '../simulation/world';
import { STEADY } from '../standIns/link';

import { launchPair } from './pair';

const LEADS = { role: 'mirroring', running: true };

async function leadingFor(count, course = SHORT_COURSE) {
  const pair = await launchPair();
  await pair.phone.start('watch', course);
  await pair.seconds(count);
  return pair;
}

describe('the health entry', () => {
  it('is the live session when that covers the workout, pauses and all', async () => {
    const { phone, apple, health, history, seconds } = await leadingFor(20);
    await phone.tap('pause');
    await seconds(40);
    await phone.tap('continue');
    await seconds(80);
    expect(apple.saves).toEqual([{ kind: 'finishSession', key: { id: history()[0].id, version: 20_090 } }]);
    expect(health.records.entries[0].durationSec).toBeCloseTo(90, 0);
    expect(apple.daemon.session).toBeNull();
  });

  it.each([
    ['a skip took seconds back', 65, ({ phone }) => phone.tap('skip')],
    [
      'another app took the session',
      90,
      ({ apple }) => apple.raiseWrist().then(apple.daemon.giveToAnotherApp),
    ],
    ['the session will not finish', 90, ({ apple }) => (apple.mishandles.finishSession = 'fails')],
    ['the session never answers', 90, ({ apple }) => (apple.mishandles.finishSession = 'hangs')],
    [
      'the phone led a part',
      90,
      async ({ phone, seconds }) => {
        await phone.moveTo('phone');
        await seconds(5);
        await phone.moveTo('watch');
      },
    ],
  ])('is written from the totals when %s', async (_, durationSec, disturb) => {
    const pair = await leadingFor(15);
    await disturb(pair);
    await pair.seconds(100);
    const [{ id, kcal }] = pair.history();
    expect(pair.apple.saves).toMatchObject([
      { kind: 'saveWorkout', energy: { key: { id: `${id}:energy` } } },
    ]);
    expect(pair.health.records.entries).toMatchObject([{ id, kcal, durationSec, writer: 'watch' }]);
    expect(pair.apple.daemon.session).toBeNull();
  });

  it('is cardio for a cardio course, although the phone woke the watch for strength', async () => {
    const cardio = { ...SHORT_COURSE, id: COURSES.find(({ category }) => category === 'cardio').id };
    const { health } = await leadingFor(95, cardio);
    expect(health.records.entries).toMatchObject([{ type: 'mixedCardio', writer: 'watch' }]);
  });

  it('has no energy sample when only workouts are allowed', async () => {
    const { phone, apple, history, seconds } = await launchPair();
    apple.allowsSensors = false;
    await phone.start('watch');
    await seconds(95);
    expect(apple.saves).toMatchObject([{ kind: 'saveWorkout', energy: null }]);
    expect(history()).toMatchObject([{ bpm: null, measured: false }]);
  });

  it('is left to the phone when HealthKit fails on the watch', async () => {
    const { apple, health, seconds } = await leadingFor(15);
    apple.mishandles = { finishSession: 'fails', saveWorkout: 'hangs' };
    await seconds(100);
    expect(health.records.entries).toMatchObject([{ writer: 'phone', durationSec: 90 }]);
  });
});

describe('the workout session', () => {
  it.each([
    ['a discard', ({ phone }) => phone.tap('discard')],
    ['a hand-over', ({ phone }) => phone.moveTo('phone')],
    ['Keep for later', ({ apple }) => apple.tap('keepForLater')],
    ['a crash', ({ apple }) => apple.crash()],
  ])('ends unsaved after %s, once the phone knows', async (_, stop) => {
    const pair = await leadingFor(15);
    await stop(pair);
    await pair.seconds(11);
    expect([pair.apple.daemon.session, pair.apple.saves]).toEqual([null, []]);
    expect(pair.phone.screen().workout ?? {}).not.toMatchObject(LEADS);
  });

  it("waits for the phone's second try, and ends if none comes", async () => {
    const { phone, watch, apple, link, seconds } = await launchPair();
    link.delays = () => [];
    await phone.start('watch');
    await seconds(29);
    expect(phone.screen()).toMatchObject({ watchStart: 'unanswered', reach: 'reachable' });
    await seconds(2);
    expect([apple.daemon.session, apple.saves, watch.isAlive()]).toEqual([null, [], false]);
  });

  it('does not count the wait for a late Continue', async () => {
    const { phone, apple, link, seconds } = await launchPair();
    link.delays = () => [7000];
    await phone.start('watch');
    await seconds(1);
    link.delays = STEADY;
    await seconds(100);
    expect(apple.saves).toMatchObject([{ kind: 'finishSession' }]);
  });

  it('is taken over after a crash by a prompt Resume, and no calorie counts twice', async () => {
    const undisturbed = await leadingFor(95);
    const { phone, apple, history, seconds } = await leadingFor(60);
    apple.crash();
    await seconds(5);
    await phone.tap('continue');
    await seconds(40);
    expect(history()).toMatchObject([{ activeSec: 90, health: 'written' }]);
    expect(history()[0].kcal).toBeCloseTo(undisturbed.history()[0].kcal, 0);
  });

  it('is given up in a long pause, and the phone can still resume', async () => {
    const { phone, apple, seconds } = await leadingFor(15);
    await phone.tap('pause');
    await seconds(31 * 60);
    expect(apple.daemon.session).toBeNull();
    await phone.tap('continue');
    await seconds(20);
    expect(phone.screen().workout).toMatchObject({ ...LEADS, heartRate: 112 });
  });

  it('starts once access is given, when the phone began the first workout', async () => {
    const { phone, health, seconds } = await launchPair();
    health.records.askedBy = ['phone'];
    await phone.start('watch');
    await seconds(20);
    expect(phone.screen().workout).toMatchObject({ ...LEADS, heartRate: 112 });
  });

  it.each(['fails', 'hangs'] as const)(
    'measures once the wrist is raised, when the prompt %s in the background',
    async (mishap) => {
      const { phone, apple, seconds } = await launchPair();
      apple.mishandles.requestAccess = mishap;
      await phone.start('watch');
      await seconds(10);
      expect(apple.daemon.session).toMatchObject({ state: 'running', isCollecting: false });
      apple.mishandles = {};
      await apple.raiseWrist();
      await seconds(10);
      expect(phone.screen().workout).toMatchObject({ ...LEADS, heartRate: 112 });
    },
  );

  it('is not taken back from another app until the user returns', async () => {
    const { apple, seconds } = await leadingFor(10);
    await apple.raiseWrist();
    apple.daemon.giveToAnotherApp();
    await seconds(15);
    expect([apple.daemon.session, apple.view.screen.status.heartRate]).toEqual([null, '–']);
    await apple.raiseWrist();
    await seconds(3);
    expect(apple.view.screen.status.heartRate).toBe('112');
  });
});

describe('with no workout session and the wrist down', () => {
  it('a workout runs to its end when Health is refused', async () => {
    const { phone, watch, apple, health, history, seconds } = await launchPair();
    health.mode = 'denied';
    await apple.raiseWrist();
    await phone.start('watch');
    await seconds(2);
    apple.lowerWrist();
    await seconds(100);
    expect(history()).toMatchObject([{ activeSec: 90, bpm: null, health: 'phone' }]);
    expect(watch.isAlive()).toBe(false);
  });

  it('the watch follows the phone, and can be handed the workout', async () => {
    const { phone, apple, history, seconds } = await launchPair();
    await apple.raiseWrist();
    await phone.start('phone');
    await seconds(2);
    apple.lowerWrist();
    await seconds(30);
    await phone.moveTo('watch');
    await seconds(70);
    expect(apple.haptics).toHaveLength(9);
    expect(history()).toMatchObject([{ activeSec: 90, device: 'watch', health: 'written' }]);
  });
});
