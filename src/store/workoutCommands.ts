import type { CourseEntry } from '@/data/courses';
import { accessEndOf, canPlay, hasFullAccess } from '@/domain/access';
import { type Day, DAY_MS } from '@/domain/day';
import type { Device } from '@/domain/device';
import type { Command, TapKind } from '@/domain/workout/state';
import type { Runtime } from '@/runtime/runtime';
import type { Snapshot } from '@/runtime/snapshot';
import type { Trouble } from '@/runtime/troubles';
import { monthOf } from '@/storage/history';

import { checkAccess } from './access';
import { askHealthOnce } from './health';
import { selectWorkout } from './selectors';
import { playerChanged, settingsChanged } from './slices';
import { count } from './usage';
import type { Thunk } from './wiring';

/** A workout is filed under the month of its start, and may have been resumed over several days. */
const RESUMED_OVER_DAYS = 7;

export function command(given: Command): Thunk {
  return (_, __, { runtime }) => runtime.act(given);
}

export function tap(kind: TapKind): Thunk {
  return (_, getState, { runtime }) => {
    const workout = selectWorkout(getState());
    if (workout) runtime.act({ type: 'tap', id: workout.id, kind });
  };
}

/** Makes it the course that the watch offers. */
export function chooseCourse({ id }: CourseEntry): Thunk {
  return (dispatch, getState) => {
    if (getState().settings.lastCourseId !== id) dispatch(settingsChanged({ lastCourseId: id }));
  };
}

function until(runtime: Runtime, holds: (snapshot: Snapshot) => boolean): Promise<Snapshot> {
  return new Promise((resolve) => {
    const stop = runtime.onSnapshot(check);
    function check(snapshot: Snapshot): void {
      if (!holds(snapshot)) return;
      stop();
      resolve(snapshot);
    }
    check(runtime.snapshot());
  });
}

type StartOutcome = 'started' | 'locked' | 'cancelled' | { busyWith: string };

/** A start on the watch resolves only when the watch has answered or the user has given up. */
export function startCourse(course: CourseEntry, on: Device): Thunk<Promise<StartOutcome>> {
  return async (dispatch, getState, { runtime, services }) => {
    // Start never waits for the store: its answer counts from the next time on.
    void dispatch(checkAccess());
    if (!canPlay(course, hasFullAccess(accessEndOf(getState().entitlement), services.clock.wallMs())))
      return 'locked';
    if (on === 'watch' && !selectWorkout(getState())) await dispatch(askHealthOnce());
    const open = selectWorkout(getState());
    if (open) return { busyWith: open.id };

    const id = services.newId();
    dispatch(chooseCourse(course));
    runtime.act({ type: 'start', id, course, on });
    const { workout } = await until(runtime, ({ watchStart }) => watchStart === null);
    if (workout?.id !== id) return 'cancelled';
    dispatch(count(`workout_started_${on}`));
    return 'started';
  };
}

/** Resolves with whether it ended, which it has not if the watch that leads it gave no answer. */
export function endWorkout(kind: 'savePartial' | 'discard'): Thunk<Promise<boolean>> {
  return async (dispatch, getState, { runtime }) => {
    const id = selectWorkout(getState())?.id;
    dispatch(tap(kind));
    const { workout } = await until(runtime, (snapshot) => !snapshot.workout?.pendingTap);
    return workout?.id !== id;
  };
}

/** Runs on where it was led. If that watch is gone, the Player offers to take over instead. */
export function resumeWorkout(): Thunk {
  return (dispatch, getState) => {
    const workout = selectWorkout(getState());
    if (workout && !workout.running && workout.role !== 'linkLost') dispatch(tap('continue'));
  };
}

export function pauseWorkout(): Thunk {
  return (dispatch, getState) => {
    if (selectWorkout(getState())?.running) dispatch(tap('pause'));
  };
}

/** However the Player was left, the phone's own workout does not run on unseen and unheard. */
export function closePlayer(): Thunk {
  return (dispatch, getState, { runtime }) => {
    dispatch(playerChanged({ isOpen: false }));
    if (selectWorkout(getState())?.role === 'leading') runtime.act({ type: 'interrupt' });
  };
}

export function loadSessionsOn(day: Day): Thunk<Promise<void>> {
  const [first, last] = [monthOf((day - RESUMED_OVER_DAYS) * DAY_MS), monthOf((day + 2) * DAY_MS)];
  return (_, __, { runtime }) =>
    runtime.loadMonths(({ month, days }) => (month >= first && month <= last) || days.includes(day));
}

export function dismissTrouble(trouble: Trouble): Thunk {
  return (_, __, { runtime }) => runtime.dismissTrouble(trouble);
}
