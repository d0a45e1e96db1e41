import * as v from 'valibot';

import { WatchActionSchema, WatchViewSchema } from '../watchView';

// All that passes between the bundle and Swift. `npm run apple-watch` writes the Swift types from it.

/** Swift's Int, which has 32 bits on most watches: never a time. */
export const IntSchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(2 ** 31 - 1));
export const ActivitySchema = v.picklist(['functionalStrength', 'mixedCardio']);
export const AccessSchema = v.picklist(['unavailable', 'notAsked', 'denied', 'granted']);
export const HapticSchema = v.picklist(['start', 'stop', 'retry', 'success']);

/** HealthKit keeps one sample per id: the one with the highest version. */
export const SyncKeySchema = v.object({ id: v.string(), version: IntSchema });

/** The HKWorkoutSession and its live builder. `seconds` leaves out pauses. */
export const SessionFactsSchema = v.object({
  activity: ActivitySchema,
  state: v.picklist(['running', 'paused', 'stopped']),
  isCollecting: v.boolean(),
  seconds: v.number(),
  kcal: v.number(),
});

export const RequestSchema = v.variant('kind', [
  v.object({ kind: v.literal('readFile'), name: v.string() }),
  v.object({ kind: v.literal('writeFile'), name: v.string(), text: v.string() }),
  v.object({ kind: v.literal('removeFile'), name: v.string() }),
  v.object({ kind: v.literal('listFiles') }),
  v.object({ kind: v.literal('getAccess') }),
  v.object({ kind: v.literal('requestAccess') }),
  v.object({
    kind: v.literal('saveWorkout'),
    key: SyncKeySchema,
    activity: ActivitySchema,
    startMs: v.number(),
    endMs: v.number(),
    energy: v.nullable(v.object({ key: SyncKeySchema, kcal: v.number() })),
  }),
  v.object({ kind: v.literal('recoverSession') }),
  v.object({ kind: v.literal('startSession'), activity: ActivitySchema }),
  v.object({ kind: v.literal('collectInSession') }),
  v.object({ kind: v.literal('pauseSession') }),
  v.object({ kind: v.literal('resumeSession') }),
  /** Saves what was collected as a workout. The session is then stopped, and still keeps the app running. */
  v.object({ kind: v.literal('finishSession'), key: SyncKeySchema }),
  /** Discards what was not saved. */
  v.object({ kind: v.literal('endSession') }),
]);

export const AnswerSchema = v.variant('kind', [
  v.object({ kind: v.literal('failed'), reason: v.string() }),
  v.object({ kind: v.literal('done') }),
  v.object({ kind: v.literal('file'), text: v.nullable(v.string()) }),
  v.object({ kind: v.literal('files'), names: v.array(v.string()) }),
  v.object({ kind: v.literal('access'), workouts: AccessSchema, energy: AccessSchema }),
  v.object({ kind: v.literal('session'), facts: v.nullable(SessionFactsSchema) }),
]);

export const CallSchema = v.variant('kind', [
  v.object({ kind: v.literal('show'), view: WatchViewSchema }),
  /** There is one alarm, so this replaces the last. */
  v.object({ kind: v.literal('setAlarm'), monotonicMs: v.number() }),
  v.object({ kind: v.literal('send'), text: v.string() }),
  v.object({ kind: v.literal('queue'), text: v.string() }),
  v.object({ kind: v.literal('play'), haptic: HapticSchema }),
  /** An extended runtime session. It starts only while the app is in front, and is safe to repeat. */
  v.object({ kind: v.literal('stayAwake'), isOn: v.boolean() }),
  v.object({ kind: v.literal('ask'), id: IntSchema, request: RequestSchema }),
]);

export const EventSchema = v.variant('kind', [
  v.object({ kind: v.literal('launched'), localeTag: v.string(), uuid: v.string() }),
  v.object({ kind: v.literal('cameToFront') }),
  v.object({ kind: v.literal('wokenByPhone') }),
  v.object({ kind: v.literal('alarm') }),
  v.object({ kind: v.literal('tapped'), action: WatchActionSchema }),
  v.object({ kind: v.literal('answered'), id: IntSchema, answer: AnswerSchema }),
  v.object({ kind: v.literal('link'), isActivated: v.boolean(), isReachable: v.boolean() }),
  v.object({ kind: v.literal('message'), text: v.string() }),
  v.object({ kind: v.literal('heartRate'), bpm: v.number() }),
  v.object({ kind: v.literal('energy'), totalKcal: v.number() }),
  /** Not at our request: it failed, or another app started one. */
  v.object({ kind: v.literal('sessionLost') }),
]);

/** Each event brings the clocks with it, so the engine never has to call out. */
export const InputSchema = v.object({
  monotonicMs: v.number(),
  wallMs: v.number(),
  utcOffsetMinutes: v.number(),
  event: EventSchema,
});

export type Haptic = v.InferOutput<typeof HapticSchema>;
export type SessionFacts = v.InferOutput<typeof SessionFactsSchema>;
export type HostRequest = v.InferOutput<typeof RequestSchema>;
export type SessionRequest = Extract<HostRequest, { kind: `${string}Session` }>;
export type HostAnswer = v.InferOutput<typeof AnswerSchema>;
export type HostCall = v.InferOutput<typeof CallSchema>;
export type HostEvent = v.InferOutput<typeof EventSchema>;
export type HostInput = v.InferOutput<typeof InputSchema>;
