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

/** English follows its region's 12 or 24 hours. Every other language here uses 24. */
export function formatTime(wallMs: number, localeTag: string): string {
  const locale = /^en-[A-Z]{2}$/.test(localeTag) ? localeTag : 'en-GB';
  return new Date(wallMs).toLocaleTimeString(locale, { hour: 'numeric', minute: '2-digit' });
}
