import { beforeEach, expect, test } from 'vitest';

import { DAY_MS } from '@/domain/day';

import { launchWorld, msInto } from '../../dev/simulation/world';

let world, phone, watch, link, seconds;
beforeEach(async () => {
  world = await launchWorld();
  ({ phone, watch, link, seconds } = world);
});

const shown = (gadget) => {
  const { workout } = gadget.screen();
  return (
    workout && { role: workout.role, running: workout.running, second: Math.floor(msInto(workout) / 1000) }
  );
};
const rows = (gadget = phone) =>
  gadget.screen().sessions.map(({ kind, activeSec }) => `${kind} ${activeSec}`);
const healthSeconds = () => world.health.records.entries.map((entry) => entry.durationSec);
const part = () => link.setInRange(false);
const reunite = () => {
  link.setInRange(true);
  return seconds(0);
};

async function phoneTakesOverApartAtFive() {
  await watch.start();
  await seconds(5);
  part();
  await phone.moveTo('phone');
}

test('the phone starts, completes apart, and the link returns', async () => {
  await phone.start();
  await seconds(3);
  part();
  await seconds(90);
  await reunite();

  expect([shown(phone), shown(watch)]).toEqual([null, null]);
  expect(rows()).toEqual(['completed 90']);
  expect(healthSeconds()).toEqual([90]);
});

test('the watch pauses at 5 s and the message is lost', async () => {
  await watch.start();
  await seconds(5);
  link.delays = () => [];
  await watch.tap('pause');
  link.delays = () => [0];
  expect(shown(phone).running).toBe(true);
  await seconds(10);

  expect(shown(watch)).toEqual({ role: 'leading', running: false, second: 5 });
  expect(shown(phone)).toEqual({ role: 'mirroring', running: false, second: 5 });
});

test('the watch is killed just before it sends a hand-over, and relaunches', async () => {
  await watch.start();
  await seconds(7);
  watch.faults.fuse = 1;
  await watch.moveTo('phone');
  expect(watch.isAlive()).toBe(false);
  await watch.launch();

  expect(shown(watch)).toEqual({ role: 'leading', running: false, second: 7 });
  expect(shown(phone)).toEqual({ role: 'mirroring', running: false, second: 7 });
});

test('Skip is tapped on both, and the phone’s message arrives twice', async () => {
  await watch.start();
  await seconds(8);
  link.delays = () => [100, 200];
  await phone.tap('skip');
  await watch.tap('skip');
  await seconds(90);

  expect(phone.screen().sessions).toMatchObject([{ skipped: ['squat'], movesDone: 2, moves: 3 }]);
});

test('the phone pauses the watch, the watch resumes, and the Pause arrives again', async () => {
  await watch.start();
  await seconds(6);
  link.delays = () => [0, 3000];
  await phone.tap('pause');
  expect(shown(watch).running).toBe(false);
  await watch.tap('continue');
  await seconds(4);

  expect(shown(watch)).toEqual({ role: 'leading', running: true, second: 10 });
});

test('apart, the phone takes over at 5 s and pauses while the watch runs to 50 s', async () => {
  await phoneTakesOverApartAtFive();
  await phone.tap('pause');
  await seconds(45);
  await reunite();

  expect(shown(watch)).toEqual({ role: 'leading', running: true, second: 50 });
  expect(shown(phone)).toEqual({ role: 'mirroring', running: true, second: 50 });
});

test('apart, the phone takes over and the abandoned watch runs to the end', async () => {
  await phoneTakesOverApartAtFive();
  await phone.tap('pause');
  await seconds(40);
  await phone.tap('continue');
  await seconds(50);
  await reunite();
  expect(shown(phone)).toEqual({ role: 'leading', running: true, second: 55 });
  await seconds(40);

  expect([shown(phone), shown(watch)]).toEqual([null, null]);
  expect(rows()).toEqual(['completed 90']);
  expect(healthSeconds()).toEqual([90]);
});

test('apart, the phone takes over at 5 s and discards, and the watch died at 8 s', async () => {
  await phoneTakesOverApartAtFive();
  await phone.tap('discard');
  await seconds(3);
  await watch.launch();
  await reunite();

  expect([shown(phone), shown(watch)]).toEqual([null, null]);
  expect(rows()).toEqual([]);
});

test('apart, the phone takes over at 5 s and discards, and the watch ran on and paused at 70 s', async () => {
  await phoneTakesOverApartAtFive();
  await phone.tap('discard');
  await seconds(65);
  await watch.tap('pause');
  await reunite();

  expect(shown(watch)).toEqual({ role: 'leading', running: false, second: 70 });
  expect(shown(phone)).toEqual({ role: 'mirroring', running: false, second: 70 });
});

test('the same, but the watch was killed at 70 s, so that the discard is the later tap', async () => {
  await phoneTakesOverApartAtFive();
  await phone.tap('discard');
  await seconds(65);
  await watch.launch();
  await reunite();

  expect(shown(phone)).toEqual({ role: 'mirroring', running: false, second: 70 });
});

test('the watch completes apart, and the phone’s copy expires after 24 h', async () => {
  await watch.start();
  await seconds(65);
  part();
  await seconds(30);
  for (const gadget of [phone, watch]) gadget.faults.wallOffsetMs += DAY_MS;
  await seconds(5);
  expect(rows()).toEqual(['partial 65']);
  await reunite();

  expect(rows()).toEqual(['completed 90']);
  expect(healthSeconds()).toEqual([90]);
});

test('both start their own, the watch pauses, and then all messages arrive', async () => {
  link.delays = () => [4000];
  await phone.start();
  await watch.start();
  await seconds(2);
  await watch.tap('pause');
  await seconds(18);
  expect(shown(phone)).toEqual({ role: 'leading', running: true, second: 20 });
  expect(shown(watch)).toMatchObject({ role: 'mirroring', running: true });
  await seconds(80);

  expect(shown(watch)).toEqual({ role: 'leading', running: false, second: 2 });
  expect(shown(phone)).toEqual({ role: 'mirroring', running: false, second: 2 });
});

test('apart, the phone saves 65 s as partial, and the watch takes over and completes', async () => {
  await phone.start();
  await seconds(60);
  part();
  await seconds(5);
  await phone.tap('savePartial');
  expect(healthSeconds()).toEqual([65]);
  await watch.moveTo('watch');
  await seconds(30);
  await reunite();

  expect(rows()).toEqual(['completed 90']);
  expect(healthSeconds()).toEqual([90]);
});

test('the watch completes, the phone deletes it, and the queued copy arrives', async () => {
  await watch.start();
  await seconds(89);
  link.delays = () => [0, 4000];
  await seconds(1);
  await phone.act({ type: 'delete', id: phone.screen().sessions[0].id });
  await seconds(10);

  expect([rows(phone), rows(watch)]).toEqual([[], []]);
  expect(healthSeconds()).toEqual([90]);
});
