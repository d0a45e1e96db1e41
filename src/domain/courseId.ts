/** Stored workouts name these ids, so none is ever removed or renamed. */
export const COURSE_IDS = ['restart_from_zero'] as const;

export type CourseId = (typeof COURSE_IDS)[number];
