import type { Device } from '../device';

import { ask } from './asking';
import { type Copy, hasBegun, type Held, isDeleted, isOpen, isRunBy, type OpenCopy } from './copy';
import { announce, type Decision, keep, send } from './decision';
import { end } from './ending';
import { payHealthDebt } from './healthDebt';
import { compareRuns, mergeCopies, mergeHeld, sameCopy } from './merge';
import { displayedRun } from './mirror';
import { type CopyMessage, findHeld, runningHere, type State, type Tap } from './state';
import { applyTap, unansweredStart } from './taps';

/** More than the mirror can count on unheard, so only real exercise outweighs a tap made elsewhere. */
const FIRM_MARGIN_MS = 15_000;

/** A copy that is not running never stops a leader that is, nor one that got well past it. */
function standFirm(device: Device, own: Copy, merged: Copy): Copy {
  if (!isOpen(own) || own.run.leader !== device || isDeleted(merged)) return merged;
  if (merged.run === own.run || merged.run.state === 'running') return merged;
  const isFirm = own.run.state === 'running' || own.run.playedMs > merged.run.playedMs + FIRM_MARGIN_MS;
  return isFirm ? { ...merged, run: { ...own.run, turn: merged.run.turn + 1 } } : merged;
}

/** After a kill or a reinstall, a copy may say that this device is running. Only a tap makes it run again. */
function pauseIfOrphaned(device: Device, own: Copy | undefined, copy: Copy): Copy {
  const isOrphan = isOpen(copy) && isRunBy(device, copy) && !(own && isRunBy(device, own));
  return isOrphan ? { ...copy, run: { ...copy.run, state: 'paused' } } : copy;
}

/** Every applied tap changes the turn, so a repeat or a latecomer no longer fits. */
function tapFits(tap: Tap, tapped: Copy, current: OpenCopy): boolean {
  if (!isOpen(tapped)) return false;
  const sameTurn = tapped.run.turn === current.run.turn && tapped.run.leader === current.run.leader;
  return sameTurn && (tap.kind !== 'skip' || tap.stepIndex === current.run.stepIndex);
}

function hear(state: State, own: Copy | undefined, incoming: Copy): void {
  if (state.ask?.status === 'unanswered' && !unansweredStart(state)) state.ask = null;
  if (!isOpen(incoming) || (own && isDeleted(own))) return;
  // A repeated message never sets the countdown back.
  if (own && compareRuns(incoming.run, own.run) <= 0) return;
  // Nor does a late message: within one turn the leader has played at least as long as the mirror has counted.
  const isSameTurn = own && isOpen(own) && own.run.turn === incoming.run.turn;
  const aheadMs = isSameTurn ? Math.max(0, displayedRun(state, own).playedMs - incoming.run.playedMs) : 0;
  state.heard = { ...state.heard, [incoming.id]: { atMs: state.now.timeoutsMs, aheadMs } };
}

export function receive(decision: Decision, { copy: incoming, tap, answer }: CopyMessage): void {
  const { state } = decision;
  const own = findHeld(state, incoming.id)?.copy;
  const merged = own ? standFirm(state.device, own, mergeCopies(own, incoming)) : incoming;
  const copy = pauseIfOrphaned(state.device, own, merged);
  hear(state, own, incoming);
  keep(decision, copy, sameCopy(copy, incoming) ? 'confirmed' : 'unconfirmed');
  if (tap && isOpen(copy) && tapFits(tap, incoming, copy)) {
    if (tap.kind === 'continue' && !state.canLead && !runningHere(state)) ask(decision, copy, 'continue');
    else applyTap(decision, copy, tap.kind);
  }
  payHealthDebt(decision, copy.id);
  const wasAnnounced = findHeld(state, copy.id)?.copy !== copy;
  if (!answer && !wasAnnounced) send(decision, copy.id, { answer: true });
}

/** Takes in what was read from storage, at launch or when an older month is opened. */
export function adopt(decision: Decision, records: readonly Held[]): void {
  const { state } = decision;
  const history = records.filter(({ copy }) => !isOpen(copy) && !findHeld(state, copy.id));
  const others = records.filter(({ copy }) => isOpen(copy) || findHeld(state, copy.id));
  if (history.length > 0) {
    state.closed = { ...state.closed, ...Object.fromEntries(history.map((held) => [held.copy.id, held])) };
  }
  for (const record of others) {
    const own = findHeld(state, record.copy.id);
    const merged = own ? mergeHeld(own, record) : record;
    keep(decision, merged.copy, merged.sync);
    const copy = pauseIfOrphaned(state.device, own?.copy, merged.copy);
    if (copy !== merged.copy) keep(decision, copy);
    // Killed while waiting for the watch. Ending it, unlike deleting it, yields to a watch that did start.
    if (!own && isOpen(copy) && !hasBegun(copy)) end(decision, copy, null);
  }
  for (const { copy } of records) {
    if (state.open[copy.id] || state.closed[copy.id]?.sync === 'unconfirmed') announce(decision, copy.id);
    payHealthDebt(decision, copy.id);
  }
}
