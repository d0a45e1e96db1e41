import { DAY_MS } from '../day';

import { hasBegun, isOpen, isRunBy, resultOf } from './copy';
import { type Decision, send, without } from './decision';
import { end } from './ending';
import { owesHealth } from './healthDebt';
import { isHeardRunning } from './mirror';
import { COUNTED_SEC, makeResult } from './result';
import { allHeld, openCopies, runningHere } from './state';

export const RESEND_MS = 5000;
const WATCH_MEMORY_MS = 7 * DAY_MS;

export function pinRunningWorkout({ state }: Decision): void {
  const running = runningHere(state);
  if (running) state.pinnedId = openCopies(state).length > 1 ? running.id : null;
}

export function expire(decision: Decision): void {
  const { state } = decision;
  for (const copy of openCopies(state)) {
    const isInUse = isRunBy(state.device, copy) || isHeardRunning(state, copy);
    if (isInUse || state.now.wallMs - copy.run.usedAt < DAY_MS) continue;
    const counts = copy.run.activeMs >= COUNTED_SEC * 1000;
    end(decision, copy, counts ? makeResult(copy.run, 'partial', 'phone', state.weightKg) : null);
  }
}

/** Open workouts go even when confirmed, which is how a reinstalled app learns of them. */
export function resend(decision: Decision): void {
  const { state } = decision;
  state.resentAtMs = state.now.timeoutsMs;
  if (state.reach !== 'reachable') return;
  for (const { copy, sync } of allHeld(state)) {
    if (isOpen(copy) ? hasBegun(copy) : sync === 'unconfirmed') send(decision, copy.id);
  }
}

/** The phone keeps the history. The watch only has to outlast late messages. */
function forgetOldCopies({ state, effects }: Decision): void {
  for (const { copy, sync } of Object.values(state.closed)) {
    const isOld = state.now.wallMs - (resultOf(copy)?.endedAt ?? copy.startedAt) > WATCH_MEMORY_MS;
    if (!isOld || sync !== 'confirmed' || owesHealth('watch', copy)) continue;
    state.closed = without(state.closed, copy.id);
    effects.push({ type: 'forget', copy });
  }
}

export function doRounds(decision: Decision): void {
  const { state } = decision;
  if (state.now.timeoutsMs - state.resentAtMs < RESEND_MS) return;
  resend(decision);
  if (state.device === 'watch') forgetOldCopies(decision);
}
