import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { startOfMonth } from 'date-fns/startOfMonth';

import type { Day } from '@/domain/day';
import { weekOf } from '@/domain/progress';

/** The first day of the month that lies `monthsOn` from that of `day`. */
export function monthStart(day: Day, monthsOn = 0): Day {
  const dayZero = new Date(1970, 0, 1, 12);
  return differenceInCalendarDays(startOfMonth(addMonths(addDays(dayZero, day), monthsOn)), dayZero);
}

/** The month's weeks from Monday to Sunday, with null for the days of its neighbours. */
export function weeksOfMonth(day: Day): (Day | null)[][] {
  const [first, next] = [monthStart(day), monthStart(day, 1)];
  return [0, 1, 2, 3, 4, 5]
    .map((week) => weekOf(first + week * 7).map((each) => (each >= first && each < next ? each : null)))
    .filter((week) => week.some((each) => each !== null));
}
