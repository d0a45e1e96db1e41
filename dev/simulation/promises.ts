import { DAY_MS } from '@/domain/day';
import { type Device, DEVICES } from '@/domain/device';
import { type Copy, hasBegun, isDeleted, isOpen, type OpenCopy } from '@/domain/workout/copy';
import type { WorkoutView } from '@/domain/workout/view';

import { copyMessageIn, type Ledger, scoreOf } from './ledger';
import { msInto, SHORT_COURSE, type World } from './world';

/** A second, and the time that the slowest simulated disk takes over a save. */
const RESUME_WITHIN_MS = 1000 + 200;
const MARGIN_MS = 15_000;

export type Referee = {
  broken: string[];
  tally: { completions: number; handOvers: number; kills: number };
  /** For the next `ms` something other than a message may stop this device's workout. */
  excuse: (device: Device, ms: number) => void;
  afterLaunch: (device: Device) => void;
  afterStep: () => void;
  onceQuiet: () => void;
};

/** Watches a world for any breach of the seven promises, numbered as in docs/link.md. */
export function createReferee(world: World, { entries, stored }: Ledger): Referee {
  const { time } = world;
  const broken: string[] = [];
  const tally = { completions: 0, handOvers: 0, kills: 0 };
  const excusedSince = { phone: -1, watch: -1 };
  const excusedUntil = { phone: -1, watch: -1 };
  const trails: Record<Device, { atMs: number; workout: WorkoutView | null }[]> = { phone: [], watch: [] };
  const lastSeen: Partial<Record<Device, { id: string; fromMs: number; toMs: number }>> = {};
  const expect = (holds: unknown, promise: string): void =>
    void (holds || broken.push(`At ${time.now()} ms: ${promise}`));

  function excuse(device: Device, ms: number): void {
    if (time.now() > excusedUntil[device]) excusedSince[device] = time.now();
    excusedUntil[device] = Math.max(excusedUntil[device], time.now() + ms);
  }

  function onScreen(device: Device): void {
    const { workout, sessions, troubles } = world[device].screen();
    const before = trails[device].at(-1)?.workout;
    expect(!troubles.includes('dataSetAside'), `the ${device} could not read what it wrote`);
    for (const { id } of workout ? [workout, ...sessions] : sessions) {
      const entry = entries.get(id);
      expect(
        !entry?.deletedBy.has(device) || entry.predatesReinstall,
        `1. a deleted workout is back on the ${device}`,
      );
    }
    if (workout === before) return;
    trails[device].push({ atMs: time.now(), workout });
    if (before?.id === workout?.id && before?.role === 'mirroring' && workout?.role === 'leading')
      tally.handOvers += 1;
    if (before?.role !== 'leading' || !before.running || time.now() <= excusedUntil[device]) return;

    const runsOn = workout?.id === before.id && workout.role === 'leading' && workout.running;
    const wasInLastSecond = msInto(before) >= (SHORT_COURSE.durationSec - 1) * 1000;
    const completed =
      wasInLastSecond && sessions.some(({ id, kind }) => id === before.id && kind === 'completed');
    const movedMs = runsOn ? msInto(workout) - msInto(before) : 0;
    expect(
      completed || (runsOn && movedMs >= 0 && movedMs <= 1000),
      `7. the ${device}'s workout was stopped or moved`,
    );
  }

  /** A paused leader gives way to a later tap, unless that would undo more than the margin of exercise. */
  function checkMargin(device: Device, own: OpenCopy, incoming: Copy): void {
    const { workout } = world[device].screen();
    const isPausedHere = workout?.id === own.id && workout.role === 'leading' && !workout.running;
    const isSettled = isPausedHere && time.now() - (trails[device].at(-1)?.atMs ?? 0) > 1000;
    if (!isSettled || isDeleted(incoming) || incoming.run.turn <= own.run.turn + 1) return;
    const shouldStand = own.run.playedMs > incoming.run.playedMs + MARGIN_MS;
    time.after(0, () => {
      const isExpired = world[device].wallMs() - own.run.usedAt >= DAY_MS;
      if (isExpired || !world[device].isAlive() || time.now() <= excusedUntil[device]) return;
      const after = world[device].screen().workout;
      if (after && after.id !== own.id) return;
      const stands = after?.role === 'leading' && msInto(after) === msInto(workout);
      if (shouldStand) expect(stands, `1. the ${device} lost over 15 s of exercise`);
      else
        expect(
          !stands || incoming.run.leader === device,
          `4. the ${device} undid a later tap over a few seconds`,
        );
    });
  }

  function onReceived(device: Device, text: string): void {
    const { copy, tap } = copyMessageIn(text);
    if (!copy) return;
    if (tap || isDeleted(copy) || copy.run.state === 'running') return excuse(device, 0);
    const own = stored[device].get(copy.id);
    if (own && isOpen(own) && world[device].faults.writeDelayMs === 0) checkMargin(device, own, copy);
  }

  function onKilled(device: Device): void {
    const trail = trails[device].splice(0);
    // A frozen app can finish no save, so the second is counted back from where the freeze began.
    const lastRanMs = time.now() <= excusedUntil[device] ? excusedSince[device] : time.now();
    const from = trail.findLastIndex(({ atMs }) => atMs <= lastRanMs - RESUME_WITHIN_MS);
    const seen = trail.slice(from).map(({ workout }) => workout);
    const id = seen[0]?.id;
    const led = seen.flatMap((workout) =>
      workout?.role === 'leading' && workout.id === id ? msInto(workout) : [],
    );
    tally.kills += 1;
    const ledThroughout = id && from >= 0 && led.length === seen.length;
    lastSeen[device] = ledThroughout
      ? { id, fromMs: Math.min(...led), toMs: Math.max(...led) + 1000 }
      : undefined;
  }

  function afterLaunch(device: Device): void {
    const seen = lastSeen[device];
    const { workout } = world[device].screen();
    if (!seen || entries.get(seen.id)?.predatesReinstall || !world[device].isAlive()) return;
    expect(stored[device].has(seen.id), `3. the ${device} lost its workout in a kill`);
    const [first] = trails[device].flatMap((shown) => shown.workout ?? []);
    if (first?.id !== seen.id || first.role !== 'leading' || !workout) return;
    const isNear = msInto(first) >= seen.fromMs && msInto(first) <= seen.toMs;
    expect(isNear && !first.running, `3. the ${device} did not reopen paused where it was`);
  }

  function afterStep(): void {
    for (const device of DEVICES) {
      const last = trails[device].at(-1);
      if (last?.workout?.role !== 'leading' || !last.workout.running) continue;
      const stillMs = time.now() - Math.max(last.atMs, excusedUntil[device]);
      expect(stillMs <= 1000, `6. the ${device}'s workout stalled`);
    }
  }

  function openOn(device: Device): string {
    const open = [...stored[device].values()].filter(isOpen).filter(hasBegun);
    return open
      .map(({ id, run }) => `${id} ${run.turn} ${run.leader} ${run.state}`)
      .sort()
      .join();
  }

  function onceQuiet(): void {
    const { sessions, workout } = world.phone.screen();
    const onWatch = world.watch.screen().workout;
    expect(
      openOn('phone') === openOn('watch'),
      `4. phone has [${openOn('phone')}], watch has [${openOn('watch')}]`,
    );
    expect(workout?.role !== 'linkLost' && onWatch?.role !== 'linkLost', '4. a workout has no leader');
    expect(
      !workout || workout.id !== onWatch?.id || workout.role !== onWatch.role,
      '4. not exactly one leader',
    );
    for (const [
      id,
      { best, deletedBy, turns, taps, skippedSteps, stepsTappedSkipOn, predatesReinstall },
    ] of entries) {
      if (best?.kind === 'completed') tally.completions += 1;
      if (predatesReinstall) continue;
      const rows = sessions.filter((session) => session.id === id);
      const due = deletedBy.size === 0 ? best : null;
      expect(
        rows.length === (due ? 1 : 0) && scoreOf(rows[0]) === scoreOf(due),
        '1. not listed once, at its best',
      );
      const written = world.health.records.entries.filter((entry) => entry.id === id);
      const isRight = written.length === 1 && written[0]?.durationSec === due?.activeSec;
      expect(
        due?.activeSec ? isRight : best || written.length === 0,
        '2. not one health entry of the right length',
      );
      // Standing firm also takes a turn: the one right after the turn that it stands against.
      const tapTurns = [...turns].filter((turn) => turn > 0 && !turns.has(turn - 1));
      expect(tapTurns.length <= taps, '5. more taps took effect than were made');
      expect(
        [...skippedSteps].every((step) => stepsTappedSkipOn.has(step)),
        '5. a move was skipped that nobody skipped',
      );
    }
  }

  for (const device of DEVICES) {
    world[device].onScreen(() => onScreen(device));
    world[device].onCommand(() => excuse(device, 0));
    world[device].on((happening) => {
      if (happening.type === 'received') onReceived(device, happening.text);
      else if (happening.type === 'killed') onKilled(device);
    });
  }

  return { broken, tally, excuse, afterLaunch, afterStep, onceQuiet };
}
