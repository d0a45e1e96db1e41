import type { Language } from '@/domain/language';

import { courses as enCourses } from './en/courses';
import { moves as enMoves } from './en/moves';
import { watch as enWatch } from './en/watch';
import { courses as jaCourses } from './ja/courses';
import { moves as jaMoves } from './ja/moves';
import { watch as jaWatch } from './ja/watch';
import { courses as zhCourses } from './zh/courses';
import { moves as zhMoves } from './zh/moves';
import { watch as zhWatch } from './zh/watch';

export type WatchText = { words: typeof enWatch; moves: typeof enMoves; courses: typeof enCourses };

export const WATCH_TEXT: Record<Language, WatchText> = {
  en: { words: enWatch, moves: enMoves, courses: enCourses },
  ja: { words: jaWatch, moves: jaMoves, courses: jaCourses },
  zh: { words: zhWatch, moves: zhMoves, courses: zhCourses },
};

/** Fills in `{{placeholders}}`. i18next does not run in the Apple Watch's engine. */
export function fill(template: string, values: Record<string, string | number>): string {
  return template.replace(/{{(\w+)}}/g, (_, name: string) => String(values[name]));
}
