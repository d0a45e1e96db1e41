import type { CourseId } from './courseId';
import type { Day } from './day';
import { COUNTED_SEC } from './workout/result';

type Done = { courseId: CourseId; day: Day; endedAt: number; activeSec: number };

/** What Today and the calendar need to know of an older month, so that its workouts need not be read. */
export type MonthDigest = {
  /** `2027-01`, in UTC. */
  month: string;
  days: readonly Day[];
  /** Last done first. */
  courseIds: readonly CourseId[];
  owesHealth: boolean;
};

export function marksDay({ activeSec }: Pick<Done, 'activeSec'>): boolean {
  return activeSec >= COUNTED_SEC;
}

export function countedDays(sessions: readonly Done[], digests: readonly MonthDigest[] = []): Set<Day> {
  const days = new Set(sessions.filter(marksDay).map((session) => session.day));
  for (const digest of digests) for (const day of digest.days) days.add(day);
  return days;
}

/** Every course ever done, the last done first. */
export function coursesByRecency(
  sessions: readonly Done[],
  digests: readonly MonthDigest[] = [],
): CourseId[] {
  const groups = [
    ...sessions.map(({ endedAt, courseId }) => ({ at: endedAt, courseIds: [courseId] })),
    ...digests.map(({ month, courseIds }) => ({ at: Date.parse(`${month}-01`), courseIds })),
  ];
  return [...new Set(groups.sort((a, b) => b.at - a.at).flatMap((group) => group.courseIds))];
}

/** Today may still be to come, so it never breaks a streak. Days ahead of it were trained before flying west. */
export function streakOf(days: ReadonlySet<Day>, today: Day): number {
  let length = Number(days.has(today));
  for (let day = today - 1; days.has(day); day -= 1) length += 1;
  for (let day = today + 1; days.has(day); day += 1) length += 1;
  return length;
}

/** The seven days from Monday to Sunday, in every locale. */
export function weekOf(day: Day): Day[] {
  const daysSinceMonday = (day + 3) % 7; // Day 0 was a Thursday.
  return Array.from({ length: 7 }, (_, index) => day - daysSinceMonday + index);
}

export function daysTrainedInWeek(days: ReadonlySet<Day>, today: Day): number {
  return weekOf(today).filter((day) => days.has(day)).length;
}
