/** A local calendar date, as days since 1 January 1970. Whole numbers know nothing of 23- and 25-hour days. */
export type Day = number;

export const DAY_MS = 86_400_000;

export function dayAt(wallMs: number, utcOffsetMinutes: number): Day {
  return Math.floor((wallMs + utcOffsetMinutes * 60_000) / DAY_MS);
}
