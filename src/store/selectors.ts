import { createSelector } from '@reduxjs/toolkit';

import { COURSES, FREE_COURSE } from '@/data/courses';
import { accessEndOf, hasFullAccess, type ProductId } from '@/domain/access';
import type { Day } from '@/domain/day';
import type { Language } from '@/domain/language';
import {
  countedDays,
  coursesByRecency,
  daysTrainedInWeek,
  type MonthDigest,
  streakOf,
} from '@/domain/progress';
import { suggestCourse } from '@/domain/suggestion';
import type { Session, WorkoutView } from '@/domain/workout/view';

import type { PhoneState } from './slices';

export const selectWorkout = (state: PhoneState): WorkoutView | null => state.workouts.workout;
export const selectSessions = (state: PhoneState): readonly Session[] => state.workouts.sessions;
export const selectToday = (state: PhoneState): Day => state.moment.today;
export const selectLanguage = (state: PhoneState): Language => state.moment.language;
const selectDigests = (state: PhoneState): readonly MonthDigest[] => state.workouts.digests;

export function selectSession(state: PhoneState, id: string): Session | undefined {
  return selectSessions(state).find((session) => session.id === id);
}

export function selectFullAccess(state: PhoneState): boolean {
  return hasFullAccess(accessEndOf(state.entitlement), state.moment.wallMs);
}

export const selectCountedDays = createSelector(selectSessions, selectDigests, countedDays);
export const selectStreak = createSelector(selectCountedDays, selectToday, streakOf);
export const selectDaysThisWeek = createSelector(selectCountedDays, selectToday, daysTrainedInWeek);
const selectCoursesByRecency = createSelector(selectSessions, selectDigests, coursesByRecency);

export const selectHasHistory = (state: PhoneState): boolean => selectCoursesByRecency(state).length > 0;

export const selectStreakWithout = createSelector(
  [selectSessions, selectDigests, selectToday, (_: PhoneState, id: string) => id],
  (sessions, digests, today, id) => {
    const others = sessions.filter((session) => session.id !== id);
    return streakOf(countedDays(others, digests), today);
  },
);

export const selectSuggestion = createSelector(
  [selectCoursesByRecency, selectFullAccess],
  (byRecency, fullAccess) => suggestCourse(COURSES, byRecency, fullAccess) ?? FREE_COURSE,
);

/** The plan that gives full access now, if any does. */
export function selectPlan(state: PhoneState): ProductId | null {
  return selectFullAccess(state) ? (state.entitlement?.ownership?.productId ?? null) : null;
}
