import { createSelector } from '@reduxjs/toolkit';

import { accessEndOf } from '@/domain/access';
import type { WatchSetup } from '@/domain/settings';

import { selectLanguage } from './selectors';
import { foregrounded, launched, type PhoneState, workoutFinished, workoutsChanged } from './slices';
import { count } from './usage';
import type { Wiring } from './wiring';

const selectWatchSetup = createSelector(
  [
    (state: PhoneState) => state.settings.lastCourseId,
    selectLanguage,
    (state: PhoneState) => state.settings.vibrationOn,
    (state: PhoneState) => state.workouts.weightKg,
    (state: PhoneState) => accessEndOf(state.entitlement),
  ],
  (courseId, language, vibrationOn, weightKg, accessEnd): WatchSetup => ({
    courseId,
    language,
    vibrationOn,
    weightKg,
    accessEnd,
  }),
);

function shareSetup({ runtime, getState, listen }: Wiring): void {
  function share(): void {
    const setup = selectWatchSetup(getState());
    runtime.act({ type: 'prefer', preferences: { vibrationOn: setup.vibrationOn } });
    runtime.link.sendCourse(setup);
  }

  share();
  listen({
    // A watch that comes into reach may be a new one.
    predicate: (_, state, before) =>
      selectWatchSetup(state) !== selectWatchSetup(before) ||
      (state.workouts.reach === 'reachable' && before.workouts.reach !== 'reachable'),
    effect: share,
  });
}

/** A Resume from the watch that finds the Player out of view is handed back, so that the watch leads. */
function followAttention({ runtime, getState, listen }: Wiring): void {
  const canLead = ({ player }: PhoneState): boolean => player.isOpen && player.inFront;
  listen({
    predicate: (action, state, before) => launched.match(action) || canLead(state) !== canLead(before),
    effect: () => runtime.act({ type: 'prefer', preferences: { canLead: canLead(getState()) } }),
  });
}

export function keepWorkouts(wiring: Wiring): Promise<void> {
  const { runtime, dispatch, listen } = wiring;
  runtime.onSnapshot((snapshot) => dispatch(workoutsChanged(snapshot)));
  runtime.onClosed((id) => {
    const session = runtime.snapshot().sessions.find((candidate) => candidate.id === id);
    if (!session) return;
    dispatch(workoutFinished(session.kind));
    dispatch(count(`workout_${session.kind}`));
  });
  listen({ actionCreator: launched, effect: () => shareSetup(wiring) });
  listen({ actionCreator: foregrounded, effect: () => void runtime.health.refreshAccess() });
  followAttention(wiring);
  return runtime.start();
}
