import { phaseAt } from '../steps';

import { isRunBy, type OpenCopy, resultOf } from './copy';
import { type Decision, vibrate } from './decision';
import { displayedRun, isHeardRunning } from './mirror';
import { shownCopy, type State } from './state';

/** The wrist feels every workout. The phone may be lying on a table, so it buzzes only for its own. */
function feltCopy(state: State): OpenCopy | undefined {
  const copy = shownCopy(state);
  if (!copy) return undefined;
  return isRunBy(state.device, copy) || (state.device === 'watch' && isHeardRunning(state, copy))
    ? copy
    : undefined;
}

export function vibrateOnTransition(decision: Decision, before: State): void {
  const { state } = decision;
  const previous = feltCopy(before);
  const closed = previous && state.closed[previous.id];
  if (closed && resultOf(closed.copy)?.kind === 'completed') return vibrate(decision, 'finish');

  const copy = feltCopy(state);
  if (!copy) return;
  const run = displayedRun(state, copy);
  if (state.felt?.id === copy.id && state.felt.stepIndex >= run.stepIndex) return;
  state.felt = { id: copy.id, stepIndex: run.stepIndex };
  const phase = phaseAt(run);
  vibrate(decision, phase === 'ready' ? 'rest' : phase);
}
