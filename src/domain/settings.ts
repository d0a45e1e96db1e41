import type { CourseId } from './courseId';
import type { Language } from './language';
import type { Preferences } from './workout/state';

export type Settings = {
  voiceLang: 'auto' | Language;
  musicOn: boolean;
  /** 0 to 1. */
  musicVolume: number;
  vibrationOn: boolean;
  weeklyGoalDays: number;
  shareUsage: boolean;
  acceptedNoticeAt: number | null;
  /** The course that the watch offers with no phone near. */
  lastCourseId: CourseId | null;
};

export const WEEKLY_GOAL_RANGE = { min: 1, max: 7 };

export const DEFAULT_SETTINGS: Settings = {
  voiceLang: 'auto',
  musicOn: true,
  musicVolume: 0.6,
  vibrationOn: true,
  weeklyGoalDays: 3,
  shareUsage: true,
  acceptedNoticeAt: null,
  lastCourseId: null,
};

/** All that the watch needs from the phone to start a workout alone. */
export type WatchSetup = Preferences & {
  courseId: CourseId | null;
  language: Language;
  /** As `accessEndOf` gives it, so that a lapsed subscription locks the watch too. */
  accessEnd: number | null;
};
