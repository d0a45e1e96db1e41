import { CATEGORIES, type Category, type Course } from '@/domain/course';
import type { CourseId } from '@/domain/courseId';
import type { MoveId } from '@/domain/moveId';
import { opensMove, totalSeconds } from '@/domain/steps';

import type { Level } from './move';
import { MOVES } from './moves';
import { isStanding, type Plan, stepsOf } from './plan';
import { CARDIO_PLANS } from './plans/cardio';
import { CORE_PLANS } from './plans/core';
import { LOWER_PLANS } from './plans/lower';
import { STRETCH_PLANS } from './plans/stretch';
import { UPPER_PLANS } from './plans/upper';

export type CourseEntry = Course & {
  level: Level;
  coverMoveId: MoveId;
  /** In playing order. A sided move is here once; a move that comes round again is here again. */
  moveIds: readonly MoveId[];
  noJumping: boolean;
  standingOnly: boolean;
};

const FREE_COURSE_ID: CourseId = 'restart_from_zero';

const PLANS: Record<Category, readonly Plan[]> = {
  stretch: STRETCH_PLANS,
  core: CORE_PLANS,
  lower: LOWER_PLANS,
  upper: UPPER_PLANS,
  cardio: CARDIO_PLANS,
};

function courseOf(plan: Plan, category: Category): CourseEntry {
  const steps = stepsOf(plan);
  const moveIds = steps.filter(opensMove).map((step) => step.moveId);
  return {
    id: plan.id,
    category,
    durationSec: totalSeconds(steps),
    isFree: plan.id === FREE_COURSE_ID,
    steps,
    level: plan.level,
    coverMoveId: plan.cover,
    moveIds,
    noJumping: !moveIds.some((moveId) => MOVES[moveId].jumping),
    standingOnly: moveIds.every(isStanding),
  };
}

export const COURSES: readonly CourseEntry[] = CATEGORIES.flatMap((category) =>
  PLANS[category].map((plan) => courseOf(plan, category)),
);

export function courseById(id: CourseId): CourseEntry {
  const course = COURSES.find((candidate) => candidate.id === id);
  if (!course) throw new Error(`The course "${id}" has no plan.`);
  return course;
}

export const FREE_COURSE = courseById(FREE_COURSE_ID);
