import { beforeEach, describe, expect, test } from 'vitest';

import { DAY_MS } from '@/domain/day';

import { launchWorld, msInto } from '../../dev/simulation/world';

let phone, watch, link, seconds, time;
beforeEach(async () => {
  ({ phone, watch, link, seconds, time } = await launchWorld());
});

const on = (gadget) => gadget.screen().workout;
const loseEverything = () => (link.delays = () => []);
const deliverAgain = () => (link.delays = () => [0]);

function sentBy(gadget) {
  const messages = [];
  gadget.on((happening) => happening.type === 'sent' && messages.push(JSON.parse(happening.text)));
  return messages;
}

describe('the mirror', () => {
  beforeEach(async () => {
    await phone.start('watch');
    await seconds(10);
  });

  test('counts on unheard for 12 s, then freezes and can take over where it stopped', async () => {
    loseEverything();
    await seconds(11);
    expect(on(phone)).toMatchObject({ role: 'mirroring', running: true, activeSec: 21 });
    await seconds(30);
    expect(on(phone)).toMatchObject({ role: 'linkLost', running: false, activeSec: 22 });
    await phone.moveTo('phone');
    expect(on(phone)).toMatchObject({ role: 'leading', running: true, activeSec: 22 });
  });

  test('is never set back by late or repeated messages', async () => {
    const positions = [];
    phone.onScreen(({ workout }) => positions.push(msInto(workout)));
    link.delays = () => [3000, 6500];
    await seconds(40);
    expect(positions).toEqual(positions.toSorted((a, b) => a - b));
    expect(positions.at(-1)).toBe(50_000);
  });

  test('shows a tap as pending until it is answered', async () => {
    link.delays = () => [400];
    await phone.tap('pause');
    expect(on(phone)).toMatchObject({ pendingTap: 'pause', running: true });
    await seconds(0.8);
    expect(on(phone)).toMatchObject({ pendingTap: null, tapUnanswered: false, running: false });
  });

  test('says so when no answer comes in 2 s, and never sends the tap again', async () => {
    loseEverything();
    await phone.tap('skip');
    await seconds(2);
    expect(on(phone)).toMatchObject({ pendingTap: null, tapUnanswered: true });
    deliverAgain();
    await seconds(5);
    expect(on(watch).stepIndex).toBe(1);
    expect(on(phone).tapUnanswered).toBe(false);
  });

  test('does not skip the next move with a Skip that arrives after its own has ended', async () => {
    await seconds(14);
    link.delays = () => [7000];
    await phone.tap('skip');
    await seconds(80);
    expect(watch.screen().sessions).toMatchObject([{ skipped: [], activeSec: 90 }]);
  });

  test('pauses the leader when it is interrupted', async () => {
    await phone.act({ type: 'interrupt' });
    expect(on(watch)).toMatchObject({ role: 'leading', running: false });
  });

  test('ends the workout itself when the leader is out of reach', async () => {
    await watch.tap('pause');
    link.setInRange(false);
    await phone.tap('savePartial');
    link.setInRange(true);
    await seconds(0);
    expect(phone.screen().sessions).toMatchObject([{ kind: 'partial', activeSec: 10 }]);
    expect(on(watch)).toBeNull();
  });

  test('does not expire a workout that it hears running, whatever its own clock says', async () => {
    phone.faults.wallOffsetMs += 2 * DAY_MS;
    await seconds(60);
    expect(phone.screen()).toMatchObject({ workout: { running: true }, sessions: [] });
  });

  test('changes nothing on the watch by being killed', async () => {
    phone.kill();
    await seconds(20);
    await phone.launch();
    expect([on(watch), on(phone)]).toMatchObject([
      { role: 'leading', running: true, activeSec: 30 },
      { role: 'mirroring', running: true, activeSec: 30 },
    ]);
  });

  test('keeps a skip that it made apart, against a paused copy with more active seconds', async () => {
    await seconds(14);
    await watch.tap('pause');
    link.setInRange(false);
    await phone.moveTo('phone');
    await phone.tap('skip');
    await phone.tap('pause');
    link.setInRange(true);
    await seconds(0);
    expect(on(watch)).toMatchObject({ role: 'mirroring', stepIndex: 3, activeSec: 5 });
  });
});

test('a running workout moves either way with one tap, from either device, and loses no time', async () => {
  await phone.start();
  for (const [gadget, to] of [
    [phone, 'watch'],
    [phone, 'phone'],
    [watch, 'watch'],
    [watch, 'phone'],
  ]) {
    await seconds(3.5);
    await gadget.moveTo(to);
    expect(on(phone).role).toBe(to === 'phone' ? 'leading' : 'mirroring');
    expect(on(watch).role).toBe(to === 'watch' ? 'leading' : 'mirroring');
  }
  expect(msInto(on(phone))).toBe(14_000);
});

describe('Start on watch', () => {
  test('wakes a sleeping watch app and waits for it', async () => {
    watch.kill();
    await seconds(0);
    link.onWake(() => time.after(4000, watch.wake));
    await phone.start('watch');
    expect(phone.screen()).toMatchObject({ watchStart: 'waiting', workout: null });
    await seconds(4);
    expect(phone.screen()).toMatchObject({ watchStart: null, workout: { role: 'mirroring', running: true } });
  });

  test('gives up after 8 s, and Try again reuses the id', async () => {
    const sent = sentBy(phone);
    loseEverything();
    await phone.start('watch');
    await seconds(7.9);
    expect(phone.screen().watchStart).toBe('waiting');
    await seconds(0.1);
    expect(phone.screen().watchStart).toBe('unanswered');
    deliverAgain();
    await phone.act({ type: 'retryStart' });
    expect(on(watch)).toMatchObject({ id: sent[0].copy.id, running: true });
  });

  test('once cancelled, starts nothing that lasts when it arrives after all', async () => {
    link.delays = () => [9000];
    await phone.start('watch');
    await seconds(8);
    await phone.act({ type: 'cancelStart' });
    await seconds(30);
    expect([on(phone), on(watch), phone.screen().sessions]).toEqual([null, null, []]);
  });

  test('gives way to Start on phone', async () => {
    link.delays = () => [9000];
    await phone.start('watch');
    await seconds(8);
    await phone.start('phone');
    await seconds(120);
    expect([on(phone), on(watch)]).toEqual([null, null]);
    expect(phone.screen().sessions).toMatchObject([{ device: 'phone' }]);
  });

  test('is not undone by a kill of the phone before the answer', async () => {
    link.delays = () => [500];
    await phone.start('watch');
    await seconds(0.5);
    await phone.launch();
    await seconds(6);
    expect([on(watch), on(phone)]).toMatchObject([{ running: true }, { role: 'mirroring' }]);
  });
});

test.each(['phone', 'watch'])('a reinstalled %s gets the open workout back, paused', async (device) => {
  const gadget = { phone, watch }[device];
  await gadget.start();
  await seconds(20);
  gadget.kill();
  gadget.disk.clear();
  await gadget.launch();
  await seconds(5);
  expect(on(gadget)).toMatchObject({ role: 'leading', running: false, activeSec: 20 });
});

test('workouts that the watch never knew are never sent to it', async () => {
  const sent = sentBy(phone);
  link.setInRange(false);
  await phone.start();
  await seconds(90);
  link.setInRange(true);
  await phone.launch();
  await phone.act({ type: 'delete', id: phone.screen().sessions[0].id });
  await seconds(20);
  expect(sent).toEqual([]);
});

test('a result arrives although the watch app has closed by the time the link returns', async () => {
  link.setInRange(false);
  await watch.start();
  await seconds(90);
  watch.kill();
  link.setInRange(true);
  await seconds(0);
  expect(phone.screen().sessions).toMatchObject([{ kind: 'completed', device: 'watch' }]);
});

test('the watch forgets a workout after a week, but only once the phone has it', async () => {
  link.setInRange(false);
  await watch.start();
  await seconds(90);
  watch.faults.wallOffsetMs += 8 * DAY_MS;
  await seconds(10);
  expect(watch.screen().sessions).toHaveLength(1);
  link.setInRange(true);
  await seconds(10);
  expect([watch.screen().sessions.length, watch.disk.size, phone.screen().sessions.length]).toEqual([
    0, 0, 1,
  ]);
});

describe.each(['phone', 'watch'])('with a workout running on each device, the %s', (device) => {
  test.each([
    ['Pause', (gadget) => gadget.tap('pause')],
    ['a call', (gadget) => gadget.act({ type: 'interrupt' })],
  ])('stays on its own after %s, and shows the other when that ends', async (_, stop) => {
    const [own, other] = device === 'phone' ? [phone, watch] : [watch, phone];
    link.setInRange(false);
    await own.start();
    await other.start();
    link.setInRange(true);
    await seconds(10);
    const { id } = on(own);
    await stop(own);
    await seconds(10);
    expect(on(own)).toMatchObject({ id, role: 'leading', running: false });
    await own.tap('discard');
    expect(on(own)).toMatchObject({ id: on(other).id, role: 'mirroring', running: true });
  });
});
