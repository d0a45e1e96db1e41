import type { Reach } from '@/domain/device';
import type { HealthAccess } from '@/domain/health';
import type { MonthDigest } from '@/domain/progress';
import { openCopies, type State } from '@/domain/workout/state';
import {
  type Session,
  sessionsOf,
  type WatchStart,
  watchStartOf,
  type WorkoutView,
  workoutView,
} from '@/domain/workout/view';

import type { Trouble } from './troubles';

/** Everything that screens draw. A part that has not changed keeps its identity. */
export type Snapshot = {
  workout: WorkoutView | null;
  watchStart: WatchStart | null;
  sessions: readonly Session[];
  /** Stand for the months whose sessions are not loaded. */
  digests: readonly MonthDigest[];
  reach: Reach;
  healthAccess: HealthAccess | null;
  weightKg: number | null;
  troubles: readonly Trouble[];
};

function sameFields<T extends object>(a: T, b: T): boolean {
  const keys = Object.keys(a) as (keyof T)[];
  return keys.length === Object.keys(b).length && keys.every((key) => a[key] === b[key]);
}

/** Screens change once a second, however many messages move the clock in between. */
function steadyView(before: WorkoutView | null | undefined, view: WorkoutView | null): WorkoutView | null {
  if (!view || before?.id !== view.id || before.steps.length !== view.steps.length) return view;
  const next = { ...view, steps: before.steps };
  const isSameSecond = Math.floor(before.stepMs / 1000) === Math.floor(view.stepMs / 1000);
  return isSameSecond && sameFields(before, { ...next, stepMs: before.stepMs, activeSec: before.activeSec })
    ? before
    : next;
}

export function createSnapshotter(): (
  state: State,
  extra: Pick<Snapshot, 'digests' | 'troubles'>,
) => Snapshot {
  let last: Snapshot | null = null;
  let sessionSources: unknown[] = [];
  return (state, extra) => {
    const openResults = openCopies(state).flatMap((copy) => copy.result ?? []);
    const sources = [state.closed, state.healthAccess, state.healthFailedIds, ...openResults];
    const next: Snapshot = {
      workout: steadyView(last?.workout, workoutView(state)),
      watchStart: watchStartOf(state),
      sessions: last && sameFields(sources, sessionSources) ? last.sessions : sessionsOf(state),
      reach: state.reach,
      healthAccess: state.healthAccess,
      weightKg: state.weightKg,
      ...extra,
    };
    sessionSources = sources;
    last = last && sameFields(last, next) ? last : next;
    return last;
  };
}
