import { courseById, type CourseEntry } from '@/data/courses';
import { countMoves, moveNumberAt, stepAt } from '@/domain/steps';
import type { Session, WorkoutView } from '@/domain/workout/view';
import { coverOf } from '@/figure/cover';
import { DASH, minutesAndSeconds } from '@/localization/figures';
import { fill, type WatchText } from '@/localization/watchText';

import { buttonFor } from './buttons';
import type { ScreenOf } from './watchView';

export function idleScreen(text: WatchText, course: CourseEntry, playable: boolean): ScreenOf<'idle'> {
  const { words, courses } = text;
  return {
    kind: 'idle',
    prompt: words.choose,
    figure: { id: coverOf(course), mirrored: false, playing: false },
    title: courses[course.id].title,
    detail: fill(course.isFree ? words.freeCourse : words.lastCourse, { minutes: course.durationSec / 60 }),
    button: playable ? buttonFor(text, 'start') : null,
    lockedNote: words.locked,
  };
}

export function keptScreen(text: WatchText, workout: WorkoutView): ScreenOf<'idle'> {
  return {
    ...idleScreen(text, courseById(workout.courseId), true),
    prompt: text.words.kept,
    figure: { id: stepAt(workout).moveId, mirrored: false, playing: false },
    detail: fill(text.words.moveOf, { number: moveNumberAt(workout), count: countMoves(workout.steps) }),
    button: buttonFor(text, 'resume', workout.pendingTap),
  };
}

export function summaryScreen(text: WatchText, session: Session): ScreenOf<'summary'> {
  const { words } = text;
  return {
    kind: 'summary',
    title: words[session.kind],
    duration: minutesAndSeconds(session.activeSec),
    durationUnit: words.minutesUnit,
    stats: [
      { value: `${session.movesDone}/${session.moves}`, label: words.moves },
      { value: String(Math.round(session.kcal)), label: words.kcal },
      { value: String(session.bpm ?? DASH), label: words.averageBpm },
    ],
    done: buttonFor(text, 'done'),
  };
}
