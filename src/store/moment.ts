import { DAY_MS, dayAt } from '@/domain/day';
import { languageOfLocale } from '@/domain/language';

import { foregrounded, momentChanged, playerChanged } from './slices';
import type { Wiring } from './wiring';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const LOOK_EVERY_MS = 1000;

/** Keeps the date, the hour and the language current, so that open screens move to a new day by themselves. */
export function followMoment({ services: { clock, locale, lifecycle }, dispatch, getState }: Wiring): void {
  function look(): void {
    const wallMs = clock.wallMs();
    const offset = clock.utcOffsetMinutes(wallMs);
    const today = dayAt(wallMs, offset);
    const hour = Math.floor(((wallMs + offset * MINUTE_MS) % DAY_MS) / HOUR_MS);
    const known = getState().moment;
    const isSame =
      Math.abs(wallMs - known.wallMs) < MINUTE_MS && hour === known.hour && today === known.today;
    if (!isSame) dispatch(momentChanged({ wallMs, today, hour }));
  }

  function readLocale(): void {
    dispatch(momentChanged({ language: languageOfLocale(locale.tag()), uses24Hours: locale.uses24Hours() }));
  }

  function keepLooking(): void {
    look();
    clock.timeouts.after(LOOK_EVERY_MS, keepLooking);
  }

  readLocale();
  keepLooking();
  locale.onChange(readLocale);
  lifecycle.onFrontChange((inFront) => {
    look();
    dispatch(playerChanged({ inFront }));
    if (inFront) dispatch(foregrounded());
  });
}
