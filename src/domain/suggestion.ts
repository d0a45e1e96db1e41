import { canPlay } from './access';
import type { Course } from './course';
import type { CourseId } from './courseId';

/** In the category last used, the playable course done longest ago. Undefined when there is none. */
export function suggestCourse<C extends Course>(
  courses: readonly C[],
  byRecency: readonly CourseId[],
  fullAccess: boolean,
): C | undefined {
  const category = courses.find((course) => course.id === byRecency[0])?.category;
  const staleness = ({ id }: C): number =>
    byRecency.includes(id) ? byRecency.indexOf(id) : byRecency.length;
  return courses
    .filter((course) => course.category === category && canPlay(course, fullAccess))
    .sort((a, b) => staleness(b) - staleness(a))[0];
}
