import { courses as enCourses } from './en/courses';
import { moves as enMoves } from './en/moves';
import { courses as jaCourses } from './ja/courses';
import { moves as jaMoves } from './ja/moves';
import { courses as zhCourses } from './zh/courses';
import { moves as zhMoves } from './zh/moves';

/** The texts of moves and courses, which phone and watch share. */
export const CONTENT = {
  en: { moves: enMoves, courses: enCourses },
  ja: { moves: jaMoves, courses: jaCourses },
  zh: { moves: zhMoves, courses: zhCourses },
};
