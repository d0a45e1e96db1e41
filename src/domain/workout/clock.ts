import type { OpenCopy } from './copy';
import { announce, type Decision, keep, keepAndAnnounce } from './decision';
import { finish } from './ending';
import { countOn } from './mirror';
import { isAtEnd, play } from './run';
import { type Now, runningHere } from './state';

const FREEZE_MS = 5000;

/** A pause that nobody tapped leaves the turn alone, so that it cannot outrank a tap on the other device. */
export function halt(decision: Decision, copy: OpenCopy): void {
  keepAndAnnounce(decision, { ...copy, run: { ...copy.run, state: 'paused' } });
}

/** The monotonic clock may stop while a device sleeps, so the wall clock is asked too. */
function wasFrozen(before: Now, now: Now): boolean {
  return Math.max(now.timeoutsMs - before.timeoutsMs, now.wallMs - before.wallMs) > FREEZE_MS;
}

function playOn(decision: Decision, copy: OpenCopy, deltaMs: number): void {
  const { state } = decision;
  const { wallMs, day } = state.now;
  const run = { ...play(copy.run, deltaMs), usedAt: wallMs, playedAt: wallMs, playedDay: day };
  state.playedSinceEnergyMs += deltaMs;
  if (isAtEnd(run)) return finish(decision, { ...copy, run }, 'completed');
  keep(decision, { ...copy, run });
  if (run.stepIndex !== copy.run.stepIndex) announce(decision, copy.id);
}

export function passTime(decision: Decision, now: Now): void {
  const { state } = decision;
  const before = state.now;
  state.heard = countOn(state, now);
  state.now = now;
  const copy = runningHere(state);
  if (!copy) return;
  if (wasFrozen(before, now)) halt(decision, copy);
  else if (now.workoutMs > before.workoutMs) playOn(decision, copy, now.workoutMs - before.workoutMs);
}
