import type { CourseId } from './courseId';
import type { MoveId } from './moveId';

export const CATEGORIES = ['stretch', 'core', 'lower', 'upper', 'cardio'] as const;
export type Category = (typeof CATEGORIES)[number];

export const SIDES = ['left', 'right'] as const;
export type Side = (typeof SIDES)[number];

/** A rest names the move and side that follow it. Left comes first, so a rest before a right side is a switch. */
export type Step = { kind: 'work' | 'rest'; moveId: MoveId; seconds: number; side?: Side };

export type Course = {
  id: CourseId;
  category: Category;
  durationSec: number;
  isFree: boolean;
  steps: readonly Step[];
};
