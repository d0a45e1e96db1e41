/** 435 is "7:15". */
export function minutesAndSeconds(totalSec: number): string {
  return `${Math.floor(totalSec / 60)}:${String(totalSec % 60).padStart(2, '0')}`;
}

/** Stands where there is no reading. */
export const DASH = '–';
