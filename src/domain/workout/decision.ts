import type { Vibration } from '../device';

import { type Copy, isOpen, type Sync } from './copy';
import { type CopyMessage, type Effect, findHeld, type State } from './state';

/** The answer to one input, while it is built. `state` is a fresh object: its fields are replaced, never changed. */
export type Decision = { state: State; effects: Effect[] };

export function without<T>(record: Readonly<Record<string, T>>, id: string): Readonly<Record<string, T>> {
  return record[id] ? Object.fromEntries(Object.entries(record).filter(([key]) => key !== id)) : record;
}

function syncAfterChange(state: State, id: string): Sync {
  const neverCrossed = state.device === 'phone' && (findHeld(state, id)?.sync ?? 'local') === 'local';
  return neverCrossed ? 'local' : 'unconfirmed';
}

export function keep({ state, effects }: Decision, copy: Copy, sync = syncAfterChange(state, copy.id)): void {
  const before = findHeld(state, copy.id);
  if (before?.copy === copy && before.sync === sync) return;
  if (isOpen(copy)) {
    state.open = { ...state.open, [copy.id]: { copy, sync } };
    state.closed = without(state.closed, copy.id);
  } else {
    state.closed = { ...state.closed, [copy.id]: { copy, sync } };
    state.open = without(state.open, copy.id);
    state.heard = without(state.heard, copy.id);
  }
  effects.push({ type: 'save', held: { copy, sync } });
}

/** Sends the copy live. A finished workout that the watch never knew stays on the phone. */
export function send(decision: Decision, id: string, extra: Omit<CopyMessage, 'copy'> = {}): void {
  const held = findHeld(decision.state, id);
  if (!held || decision.state.reach !== 'reachable') return;
  if (held.sync === 'local') {
    if (!isOpen(held.copy)) return;
    keep(decision, held.copy, 'unconfirmed');
  }
  decision.effects.push({ type: 'send', message: { copy: held.copy, ...extra } });
}

/** Sends the copy, and queues it too once it is closed: that is how a result arrives after its app has quit. */
export function announce(decision: Decision, id: string): void {
  send(decision, id);
  const held = decision.state.closed[id];
  if (held?.sync === 'unconfirmed') decision.effects.push({ type: 'queue', message: { copy: held.copy } });
}

export function keepAndAnnounce(decision: Decision, copy: Copy): void {
  keep(decision, copy);
  announce(decision, copy.id);
}

export function vibrate({ state, effects }: Decision, vibration: Vibration): void {
  if (state.vibrationOn) effects.push({ type: 'vibrate', vibration });
}
