import { lightFormat } from 'date-fns/lightFormat';
import type { TFunction } from 'i18next';

import { type Day, DAY_MS } from '@/domain/day';

/** From the string tables, since building an `Intl` formatter is slow enough to be felt at launch. */
export function formatDay(t: TFunction, day: Day, style: 'initial' | 'short' | 'long' | 'month'): string {
  const date = new Date(day * DAY_MS);
  const fromMonday = (date.getUTCDay() + 6) % 7;
  return t(`dates.${style}`, {
    year: date.getUTCFullYear(),
    month: t('dates.months').split(',')[date.getUTCMonth()],
    date: date.getUTCDate(),
    weekday: t('dates.weekdays').split(',')[fromMonday],
    shortWeekday: t('dates.shortWeekdays').split(',')[fromMonday],
    initial: t('dates.initials').split(',')[fromMonday],
  });
}

export function formatTime(t: TFunction, wallMs: number, uses24Hours: boolean): string {
  if (uses24Hours) return lightFormat(wallMs, 'HH:mm');
  return t(new Date(wallMs).getHours() < 12 ? 'dates.am' : 'dates.pm', { time: lightFormat(wallMs, 'h:mm') });
}
