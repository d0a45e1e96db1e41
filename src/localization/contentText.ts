import type { CommonLineId } from '@/domain/lines';

export type MoveText = {
  name: string;
  /** For the watch, where the name is too long for it. */
  short?: string;
  setup: string;
  tip: string;
};

export type CourseText = { title: string; description: string; intensity: string };

/** `next` frames a move's `{{name}}` and `{{setup}}`, and must also suit the first move of a course. */
export type CoachText = Record<CommonLineId | 'next', string>;
