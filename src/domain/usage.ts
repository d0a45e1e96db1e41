const CRASH_KINDS = ['Error', 'TypeError', 'RangeError', 'ReferenceError', 'SyntaxError', 'other'] as const;

/** A closed list, so that nothing about a person or a workout can travel in a name. */
export const USAGE_NAMES = [
  'app_opened',
  'workout_started_phone',
  'workout_started_watch',
  'workout_completed',
  'workout_partial',
  'paywall_shown',
  'purchase_completed',
  'purchase_restored',
  ...CRASH_KINDS.map((kind) => `crash_${kind}` as const),
] as const;

export type UsageName = (typeof USAGE_NAMES)[number];

export type UsageEvent = { id: string; name: UsageName; count: number; at: number; appVersion: string };

const QUEUE_LIMIT = 500;

export function enqueue(queue: readonly UsageEvent[], event: UsageEvent): UsageEvent[] {
  return [...queue, event].slice(-QUEUE_LIMIT);
}

/** Only the error's kind: a message or a stack could hold anything. */
export function crashName(error: unknown): UsageName {
  return `crash_${CRASH_KINDS.find((kind) => error instanceof Error && error.name === kind) ?? 'other'}`;
}
