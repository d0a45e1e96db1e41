import type { CourseEntry } from '@/data/courses';
import { CATEGORIES, type Category } from '@/domain/course';

export type CatalogueItem =
  | { type: 'free'; key: string; course: CourseEntry }
  | { type: 'category'; key: Category }
  | { type: 'course'; key: string; course: CourseEntry; isFirst: boolean; isLast: boolean };

/** The free course, then each category that has any others. */
export function catalogueOf(courses: readonly CourseEntry[]): CatalogueItem[] {
  const free = courses.filter((course) => course.isFree);
  return [
    ...free.map((course) => ({ type: 'free', key: course.id, course }) as const),
    ...CATEGORIES.flatMap((category): CatalogueItem[] => {
      const rows = courses
        .filter((course) => course.category === category && !course.isFree)
        .map((course, index, all): CatalogueItem => {
          return {
            type: 'course',
            key: course.id,
            course,
            isFirst: index === 0,
            isLast: index === all.length - 1,
          };
        });
      return rows.length > 0 ? [{ type: 'category', key: category }, ...rows] : [];
    }),
  ];
}
