export type TimeOfDay = 'morning' | 'day' | 'evening';

export function timeOfDay(hour: number): TimeOfDay {
  if (hour >= 4 && hour < 12) return 'morning';
  return hour >= 12 && hour < 18 ? 'day' : 'evening';
}

type Situation = { hasOpenWorkout: boolean; hasHistory: boolean; trainedToday: boolean; hour: number };

/** The key of the line under the greeting. */
export function greetingLine(situation: Situation): 'open' | 'first' | 'trained' | `${TimeOfDay}Line` {
  if (situation.hasOpenWorkout) return 'open';
  if (!situation.hasHistory) return 'first';
  return situation.trainedToday ? 'trained' : `${timeOfDay(situation.hour)}Line`;
}
