import { beforeEach, describe, expect, test, vi } from 'vitest';

import { FREE_COURSE } from '@/data/courses';
import { DAY_MS } from '@/domain/day';

import { launchWorld } from '../../dev/simulation/world';

let phone, watch, link, health, seconds;
const newWorld = async () => void ({ phone, watch, link, health, seconds } = await launchWorld());
beforeEach(newWorld);

const sessions = () => phone.screen().sessions;
const writers = () => health.records.entries.map((entry) => entry.writer);

test('the watch’s finish delivered three times gives one row and one entry, the watch’s', async () => {
  link.delays = () => [0, 700, 2900];
  await watch.start();
  await seconds(100);
  expect([sessions().length, writers()]).toEqual([1, ['watch']]);
});

test.each(['phone', 'watch'])(
  'a kill of the %s at any point of finishing gives one row and one entry',
  async (device) => {
    let kills = 0;
    for (let wasKilled = true; wasKilled; kills += 1) {
      await newWorld();
      const gadget = { phone, watch }[device];
      await gadget.start();
      await seconds(89);
      gadget.faults.fuse = kills + 1;
      await seconds(1);
      wasKilled = !gadget.isAlive();
      await gadget.launch();
      await gadget.tap('continue');
      await seconds(10);
      expect(sessions()).toMatchObject([{ kind: 'completed', activeSec: 90, health: 'written' }]);
      expect([phone.screen().workout, writers()]).toEqual([null, [device]]);
    }
    expect(kills).toBeGreaterThan(10);
  },
);

test('a result that comes back while its save is slow is written only once', async () => {
  const writeWorkout = vi.fn(health.connect('watch').writeWorkout);
  vi.spyOn(health, 'connect').mockReturnValue({ ...health.connect('watch'), writeWorkout });
  await watch.launch();
  await watch.start();
  await seconds(89.5);
  watch.faults.writeDelayMs = 50;
  await seconds(0.51);
  await watch.runtime().health.refreshAccess();
  await seconds(10);
  expect(writeWorkout).toHaveBeenCalledOnce();
});

test('a write whose reply is lost is retried and leaves one entry', async () => {
  phone.faults.losesHealthReply = true;
  await phone.start();
  await seconds(90);
  expect(sessions()).toMatchObject([{ healthError: 'failed' }]);
  phone.faults.losesHealthReply = false;
  await phone.launch();
  expect([sessions()[0].health, writers()]).toEqual(['written', ['phone']]);
});

test('a watch that cannot write leaves it to the phone', async () => {
  health.records.askedBy = ['phone'];
  await watch.launch();
  await watch.start();
  await seconds(90);
  expect([sessions()[0].health, writers()]).toEqual(['written', ['phone']]);
});

test('nothing is written before asking, and granting access writes what is owed, however old', async () => {
  health.records.askedBy = [];
  await phone.launch();
  await phone.start();
  await seconds(90);
  expect([sessions()[0].healthError, writers(), health.records.askedBy]).toEqual(['notAsked', [], []]);
  phone.faults.wallOffsetMs += 200 * DAY_MS;
  await phone.launch();
  await phone.runtime().health.requestAccess();
  await seconds(0);
  expect(writers()).toEqual(['phone']);
});

test('a workout with no active second is not written', async () => {
  await phone.start();
  await phone.tap('savePartial');
  expect([sessions()[0].healthError, writers()]).toEqual(['empty', []]);
});

describe('calories and heart rate', () => {
  test.each([
    { askedBy: ['phone'], kcal: 28.9 },
    { askedBy: [], kcal: 30.3 },
  ])(
    'the phone estimates $kcal kcal for 8 minutes, from the weight in Health or 65 kg',
    async ({ askedBy, kcal }) => {
      health.records.askedBy = askedBy;
      await phone.launch();
      await phone.start('phone', FREE_COURSE);
      await seconds(480);
      expect(sessions()).toMatchObject([{ kcal, measured: false, bpm: null }]);
    },
  );

  test('what the watch measured survives a kill and a hand-over, and the estimate covers the rest', async () => {
    await watch.start();
    await seconds(60);
    for (const bpm of [100, 0, 120, NaN]) await watch.act({ type: 'heartRate', bpm });
    await watch.act({ type: 'energy', kcal: 10 });
    await seconds(1);
    await watch.launch();
    await phone.moveTo('phone');
    await seconds(29);
    expect(sessions()).toMatchObject([{ kcal: 11.8, measured: true, bpm: 110 }]);
  });

  test('a reading shows on both devices for 10 s', async () => {
    const readings = () => [watch, phone].map((gadget) => gadget.screen().workout.heartRate);
    await watch.start();
    expect(readings()).toEqual([null, null]);
    await watch.act({ type: 'heartRate', bpm: 97 });
    await seconds(10);
    expect(readings()).toEqual([97, 97]);
    await seconds(0.1);
    expect(readings()).toEqual([null, null]);
  });
});
