import type { Course } from '../course';
import type { Device } from '../device';

import { ask } from './asking';
import { halt } from './clock';
import { deletedMark, hasBegun, type OpenCopy } from './copy';
import { type Decision, keep, keepAndAnnounce } from './decision';
import { end, finish } from './ending';
import { displayedRun, isLinkLost } from './mirror';
import { isAtEnd, newRun, skip } from './run';
import { runningHere, shownCopy, type State, type TapKind } from './state';

/** Applies a tap here, to the position on screen, which makes this device the leader. */
export function applyTap(decision: Decision, copy: OpenCopy, kind: TapKind): void {
  const { state } = decision;
  if (kind === 'continue' && runningHere(state)) return;
  const { wallMs } = state.now;
  const turn = Math.max(copy.run.turn + 1, wallMs);
  const run = { ...displayedRun(state, copy), leader: state.device, turn, usedAt: wallMs };
  switch (kind) {
    case 'continue':
      state.playedSinceEnergyMs = 0;
      return keepAndAnnounce(decision, { ...copy, run: { ...run, state: 'running' } });
    case 'pause':
      return keepAndAnnounce(decision, { ...copy, run: { ...run, state: 'paused' } });
    case 'skip': {
      const skipped = { ...copy, run: skip(run) };
      return isAtEnd(skipped.run)
        ? finish(decision, skipped, 'completed')
        : keepAndAnnounce(decision, skipped);
    }
    case 'savePartial':
      return finish(decision, { ...copy, run }, 'partial');
    case 'discard':
      return end(decision, { ...copy, run }, null);
  }
}

function isLeaderAway(state: State, copy: OpenCopy): boolean {
  return state.reach !== 'reachable' || isLinkLost(state, copy) || state.ask?.status === 'unanswered';
}

/** A mirror is a remote control, but it can always end a workout whose leader is away. */
export function routeTap(decision: Decision, copy: OpenCopy, kind: TapKind): void {
  const { state } = decision;
  const ends = kind === 'savePartial' || kind === 'discard';
  if (copy.run.leader === state.device || (ends && isLeaderAway(state, copy))) applyTap(decision, copy, kind);
  else ask(decision, copy, kind);
}

export function continueOn(decision: Decision, copy: OpenCopy, device: Device): void {
  if (device === decision.state.device) applyTap(decision, copy, 'continue');
  else ask(decision, copy, 'continue');
}

/** The workout that "Start on watch" is still waiting on. */
export function unansweredStart(state: State): OpenCopy | undefined {
  const copy = state.ask ? state.open[state.ask.id]?.copy : undefined;
  return copy && !hasBegun(copy) ? copy : undefined;
}

/** The deleted mark sees to it that a late Continue starts nothing that lasts. */
export function cancelStart(decision: Decision): void {
  const copy = unansweredStart(decision.state);
  if (copy) keepAndAnnounce(decision, deletedMark(copy));
}

export function start(decision: Decision, id: string, course: Course, on: Device): void {
  const { state } = decision;
  if (shownCopy(state)) return;
  cancelStart(decision);
  const { wallMs, day } = state.now;
  const run = newRun(course.steps, state.device, wallMs, day);
  const copy = { id, startedAt: wallMs, courseId: course.id, run, result: null };
  keep(decision, copy);
  continueOn(decision, copy, on);
}

export function interrupt(decision: Decision): void {
  const copy = shownCopy(decision.state);
  if (copy?.run.state !== 'running') return;
  if (copy.run.leader === decision.state.device) halt(decision, copy);
  else ask(decision, copy, 'pause');
}
