import { COURSES, type CourseEntry } from '@/data/courses';
import { DAY_MS, dayAt } from '@/domain/day';
import type { Device } from '@/domain/device';
import type { Held } from '@/domain/workout/copy';
import { makeResult } from '@/domain/workout/result';
import { endRun, newRun, play } from '@/domain/workout/run';
import type { KeyValue } from '@/storage/keyValue';
import { createShelf } from '@/storage/shelf';
import { createWorkoutStore } from '@/storage/workoutStore';

/** Five weeks that end in a two-day streak, with today still open. */
const SAMPLE_DAYS_AGO = [1, 2, 4, 6, 7, 9, 12, 13, 15, 18, 20, 21, 25, 27, 30, 34];

function finishedWorkout(course: CourseEntry, endedAt: number, device: Device): Held {
  const lengthMs = course.durationSec * 1000;
  const day = dayAt(endedAt, -new Date(endedAt).getTimezoneOffset());
  const played = { ...play(newRun(course.steps, device, endedAt, day), lengthMs), turn: endedAt - lengthMs };
  const measured = {
    ms: lengthMs,
    kcal: (course.durationSec / 60) * (3 + course.level),
    bpmSum: 88 + course.level * 14,
    bpmCount: 1,
  };
  const run = device === 'watch' ? { ...played, measured } : played;
  const startedAt = endedAt - lengthMs;
  return {
    sync: 'local',
    copy: {
      id: `00000000-0000-4000-8000-${startedAt.toString(16).padStart(12, '0')}`,
      startedAt,
      courseId: course.id,
      run: endRun(run),
      result: { ...makeResult(run, 'completed', device, null), health: 'written' },
    },
  };
}

/** A finished workout for each end time, going round the courses and both devices. */
function workoutsEndingAt(endTimes: readonly number[]): Held[] {
  return endTimes.flatMap((endedAt, index) => {
    const course = COURSES[(index * 7) % COURSES.length];
    return course ? [finishedWorkout(course, endedAt, index % 3 === 0 ? 'watch' : 'phone')] : [];
  });
}

export function sampleHistory(wallMs: number): Held[] {
  const evening = new Date(wallMs).setHours(20, 40, 0, 0);
  return workoutsEndingAt(
    SAMPLE_DAYS_AGO.map((days) => evening - days * DAY_MS - ((days * 37) % 100) * 60_000),
  );
}

/** Three a day, going back from `wallMs`. */
export function longHistory(wallMs: number, count: number): Held[] {
  return workoutsEndingAt(Array.from({ length: count }, (_, index) => wallMs - (index * DAY_MS) / 3));
}

/** Stores them as the app would. The app must be launched afterwards. */
export async function storeWorkouts(storage: KeyValue, workouts: readonly Held[]): Promise<void> {
  const store = createWorkoutStore(
    createShelf({ storage, newId: () => crypto.randomUUID(), onDamage: () => undefined }),
  );
  workouts.forEach(store.stage);
  await store.flush();
}
