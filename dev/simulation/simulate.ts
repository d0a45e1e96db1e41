import fc from 'fast-check';

import { DAY_MS } from '@/domain/day';
import { type Device, DEVICES } from '@/domain/device';

import { flaky, STEADY } from '../standIns/link';

import { keepLedger } from './ledger';
import { createReferee, type Referee } from './promises';
import { type Schedule, type ScheduledEvent, schedules } from './schedule';
import { createWorld } from './world';

const WORST_DELAY_MS = 8000;
/** For the last late message to land, and a few resends after it. */
const QUIET_MS = WORST_DELAY_MS + 16_000;

export type Tally = Referee['tally'];

export function addTally(total: Tally, tally: Tally): void {
  total.completions += tally.completions;
  total.handOvers += tally.handOvers;
  total.kills += tally.kills;
}

/** The minimal standard generator of Park and Miller. */
export function seededRandom(seed: number): () => number {
  let state = seed;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

async function play(schedule: Schedule): Promise<Referee> {
  const world = createWorld();
  const ledger = keepLedger(world);
  const referee = createReferee(world, ledger);

  async function open(device: Device): Promise<void> {
    if (world[device].isAlive()) return;
    await world[device].launch();
    referee.afterLaunch(device);
  }

  function setClock(device: Device, byMs: number): void {
    world[device].faults.wallOffsetMs += byMs;
    // A clock that leaps forward looks just like a sleep.
    if (byMs > 0) referee.excuse(device, 1000);
  }

  function setHealth(fault: 'none' | 'failing' | 'losesReply'): void {
    world.health.mode = fault === 'failing' ? 'failing' : 'granted';
    for (const device of DEVICES) world[device].faults.losesHealthReply = fault === 'losesReply';
  }

  /** The user opens the app first, if it is not running. */
  async function handle(event: Extract<ScheduledEvent, { device: Device }>): Promise<void> {
    const gadget = world[event.device];
    await open(event.device);
    if (gadget.isFrozen() || !gadget.isAlive()) return;
    switch (event.type) {
      case 'start':
        return gadget.start(event.onWatch ? 'watch' : event.device);
      case 'tap':
        return gadget.tap(event.kind);
      case 'move':
        return gadget.moveTo(event.to);
      case 'interrupt':
      case 'retryStart':
      case 'cancelStart':
        return gadget.act({ type: event.type });
      case 'attend':
        return gadget.runtime().act({ type: 'prefer', preferences: { canLead: event.canLead } });
      case 'delete':
        return gadget.act({ type: 'delete', id: gadget.screen().sessions[0]?.id ?? '' });
      case 'measure':
        await gadget.act({ type: 'heartRate', bpm: event.bpm });
        return gadget.act({ type: 'energy', kcal: event.bpm / 70 });
      case 'kill':
        gadget.faults.fuse = event.fuse;
        return event.fuse === 0 ? gadget.kill() : undefined;
      case 'freeze':
        referee.excuse(event.device, event.ms + 1000);
        return gadget.freeze(event.ms, event.clock);
      case 'reinstall':
        gadget.kill();
        if (event.isSpared) return;
        gadget.disk.clear();
        return ledger.noteReinstall(event.device);
    }
  }

  world.link.delays =
    schedule.linkSeed === null ? STEADY : flaky(seededRandom(schedule.linkSeed), WORST_DELAY_MS);
  world.link.onWake(() => world.time.after(1500, () => world.watch.isAlive() || world.watch.wake()));
  world.watch.faults.wallOffsetMs = schedule.watchSkewMs;
  for (const device of DEVICES) {
    world[device].faults.writeDelayMs = schedule.writeDelayMs;
    await open(device);
  }

  for (const { event, thenMs } of schedule.events) {
    if (event.type === 'wait') await world.time.pass(event.ms);
    else if (event.type === 'link') world.link.setInRange(event.inRange);
    else if (event.type === 'health') setHealth(event.fault);
    else if (event.type === 'nextDay') DEVICES.forEach((device) => setClock(device, DAY_MS));
    else if (event.type === 'setClock') setClock(event.device, event.byMs);
    else await handle(event);
    await world.time.pass(thenMs);
    referee.afterStep();
  }

  world.link.delays = STEADY;
  setHealth('none');
  for (const device of DEVICES) Object.assign(world[device].faults, { fuse: Infinity, writeDelayMs: 0 });
  world.link.setInRange(true);
  for (const device of DEVICES) await open(device);
  while (world.phone.isFrozen() || world.watch.isFrozen()) await world.seconds(1);
  await world.time.pass(QUIET_MS);
  // As when the phone app comes to the front.
  void world.phone.runtime().health.refreshAccess();
  await world.time.pass(0);
  referee.onceQuiet();
  return referee;
}

/** Plays random schedules on the shipped code. Throws with the smallest one it can find that breaks a promise. */
export async function simulate(seed: number, numRuns: number): Promise<Tally> {
  const total = { completions: 0, handOvers: 0, kills: 0 };
  const keepsPromises = fc.asyncProperty(schedules, async (schedule) => {
    const { broken, tally } = await play(schedule);
    if (broken.length > 0) throw new Error(broken[0]);
    addTally(total, tally);
  });
  await fc.assert(keepsPromises, { seed, numRuns });
  return total;
}
