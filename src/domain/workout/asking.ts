import type { OpenCopy } from './copy';
import { type Decision, send } from './decision';
import { displayedRun } from './mirror';
import type { TapKind } from './state';

const ANSWER_MS = 2000;
const WAKE_AND_ANSWER_MS = 8000;

/** Asks the other device to apply a tap. Only Continue is worth waking the watch app for. */
export function ask({ state, effects }: Decision, copy: OpenCopy, kind: TapKind): void {
  const wakes = kind === 'continue' && state.reach === 'asleep';
  const { turn, stepIndex } = displayedRun(state, copy);
  const patienceMs = wakes || turn === 0 ? WAKE_AND_ANSWER_MS : ANSWER_MS;
  const deadlineMs = state.now.timeoutsMs + patienceMs;
  state.ask = { id: copy.id, tap: { kind, stepIndex }, turn, status: 'waking', deadlineMs };
  if (wakes) effects.push({ type: 'wake' });
}

/** Sends the waiting tap, once, and notices when it has been answered or is overdue. */
export function followAsk(decision: Decision): void {
  const { state } = decision;
  if (!state.ask) return;
  const { id, tap, turn, status, deadlineMs } = state.ask;
  const run = state.open[id]?.copy.run;
  if (run?.turn !== turn || (tap.kind === 'skip' && run.stepIndex > tap.stepIndex)) {
    state.ask = null;
  } else if (status !== 'unanswered' && state.now.timeoutsMs >= deadlineMs) {
    state.ask = { ...state.ask, status: 'unanswered' };
  } else if (status === 'waking' && state.reach === 'reachable') {
    state.ask = { ...state.ask, status: 'sent' };
    send(decision, id, { tap });
  }
}
