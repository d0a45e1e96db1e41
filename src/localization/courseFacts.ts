import type { TFunction } from 'i18next';

import type { CourseEntry } from '@/data/courses';

/** "8 min · 11 moves" */
export function courseFacts(t: TFunction, { durationSec, moveIds }: CourseEntry): string {
  return `${t('common.minutes', { count: durationSec / 60 })} · ${t('common.moves', { count: moveIds.length })}`;
}
