import type { CourseEntry } from '@/data/courses';

import type { FigureId } from './figureId';

export function coverOf(course: CourseEntry): FigureId {
  return course.isFree ? 'seated' : course.coverMoveId;
}
