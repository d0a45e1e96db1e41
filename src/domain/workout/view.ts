import type { CourseId } from '../courseId';
import type { HealthAccess } from '../health';
import type { Place } from '../steps';

import { isDeleted, type Result } from './copy';
import { displayedRun, isLinkLost } from './mirror';
import { kcalOf } from './result';
import { allHeld, type Ask, shownCopy, type State, type TapKind } from './state';
import { unansweredStart } from './taps';

/** The open workout, as a screen needs it. */
export type WorkoutView = Place & {
  id: string;
  courseId: CourseId;
  role: 'leading' | 'mirroring' | 'linkLost';
  /** Whether the countdown is moving. */
  running: boolean;
  activeSec: number;
  kcal: number;
  heartRate: number | null;
  /** The tap that the other device has yet to answer. */
  pendingTap: TapKind | null;
  tapUnanswered: boolean;
};

export type WatchStart = 'waiting' | 'unanswered';

/** Why a workout is not in Health. */
type HealthError = Exclude<HealthAccess, 'granted'> | 'failed' | 'empty';

/** A finished workout, as History and Summary list it. */
export type Session = Result & {
  id: string;
  courseId: CourseId;
  /** Null once it is written, and while a write is under way. */
  healthError: HealthError | null;
};

export function workoutView(state: State): WorkoutView | null {
  const copy = shownCopy(state);
  if (!copy) return null;
  const run = displayedRun(state, copy);
  const lost = isLinkLost(state, copy);
  const ask: Ask | null = state.ask?.id === copy.id ? state.ask : null;
  const mirrorRole = lost ? 'linkLost' : 'mirroring';
  return {
    id: copy.id,
    courseId: copy.courseId,
    role: run.leader === state.device ? 'leading' : mirrorRole,
    running: run.state === 'running' && !lost,
    steps: run.steps,
    stepIndex: run.stepIndex,
    stepMs: run.stepMs,
    activeSec: Math.floor(run.activeMs / 1000),
    kcal: Math.round(kcalOf(run, state.weightKg)),
    heartRate: run.leader === 'watch' ? (state.heartRate?.bpm ?? null) : null,
    pendingTap: ask && ask.status !== 'unanswered' ? ask.tap.kind : null,
    tapUnanswered: ask?.status === 'unanswered',
  };
}

export function watchStartOf(state: State): WatchStart | null {
  if (!unansweredStart(state)) return null;
  return state.ask?.status === 'unanswered' ? 'unanswered' : 'waiting';
}

function healthErrorOf(state: State, id: string, { health, activeSec }: Result): HealthError | null {
  if (activeSec === 0) return 'empty';
  if (health !== state.device) return null;
  if (state.healthAccess !== 'granted') return state.healthAccess;
  return state.healthFailedIds.includes(id) ? 'failed' : null;
}

/** Newest first. */
export function sessionsOf(state: State): Session[] {
  return allHeld(state)
    .flatMap(({ copy }) => {
      if (isDeleted(copy) || !copy.result) return [];
      const { id, courseId, result } = copy;
      return { ...result, id, courseId, healthError: healthErrorOf(state, id, result) };
    })
    .sort((a, b) => b.endedAt - a.endedAt);
}
