import { canBeReached } from '../device';

import type { OpenCopy, OpenRun } from './copy';
import { play } from './run';
import type { Now, State } from './state';

/** Two missed resends, and a little more. */
const SILENCE_MS = 12_000;

export function isHeardRunning(state: State, { id, run }: OpenCopy): boolean {
  const heard = state.heard[id];
  const runsThere = run.state === 'running' && run.leader !== state.device;
  return runsThere && heard !== undefined && state.now.timeoutsMs - heard.atMs < SILENCE_MS;
}

export function isLinkLost(state: State, copy: OpenCopy): boolean {
  if (copy.run.leader === state.device) return false;
  if (copy.run.state === 'running') return !isHeardRunning(state, copy);
  return !canBeReached(state.reach);
}

/** The run as the user sees it: a mirror counts on from the last copy. */
export function displayedRun(state: State, { id, run }: OpenCopy): OpenRun {
  const heard = state.heard[id];
  return heard && run.state === 'running' && run.leader !== state.device ? play(run, heard.aheadMs) : run;
}

/** Runs each mirrored countdown on to `now`, or to the moment that the leader's silence grew too long. */
export function countOn({ heard, now: before }: State, now: Now): State['heard'] {
  const entries = Object.entries(heard).map(([id, { atMs, aheadMs }]) => {
    const patienceMs = atMs + SILENCE_MS - before.timeoutsMs;
    const elapsedMs = now.timeoutsMs - before.timeoutsMs;
    const share = patienceMs <= 0 ? 0 : Math.min(1, patienceMs / elapsedMs);
    return [id, { atMs, aheadMs: aheadMs + Math.round((now.workoutMs - before.workoutMs) * share) }] as const;
  });
  return Object.fromEntries(entries);
}
