import * as v from 'valibot';

import { LANGUAGES } from '@/domain/language';

export const WatchActionSchema = v.picklist([
  'start',
  'pause',
  'resume',
  'skip',
  'end',
  'back',
  'savePartial',
  'discard',
  'keepForLater',
  'takeOver',
  'done',
  'dismiss',
]);

/** `busy` while the phone has yet to answer it. */
export const ButtonSchema = v.object({ action: WatchActionSchema, label: v.string(), busy: v.boolean() });

/** `id` names a sprite sheet. It shows its poster frame unless it is `playing`. */
export const FigureSchema = v.object({ id: v.string(), mirrored: v.boolean(), playing: v.boolean() });

export const RingSchema = v.object({
  tone: v.picklist(['work', 'rest', 'paused']),
  secondsLeft: v.number(),
  seconds: v.number(),
});

/** The top row: what the watch measures while it leads, or the way to take over while the phone does. */
export const StatusSchema = v.variant('kind', [
  v.object({
    kind: v.literal('vitals'),
    heartRate: v.string(),
    heartRateLabel: v.string(),
    kcal: v.string(),
    kcalUnit: v.string(),
  }),
  v.object({ kind: v.literal('mirror'), takeOver: ButtonSchema }),
]);

/** What every workout screen shows. In a rest, `name` is "Rest" or the like. */
export const GlanceSchema = v.object({
  ring: RingSchema,
  name: v.string(),
  countdown: v.string(),
  progress: v.string(),
  nextLabel: v.string(),
  next: v.string(),
});

export const StatSchema = v.object({ value: v.string(), label: v.string() });

const playing = {
  glance: GlanceSchema,
  status: StatusSchema,
  figure: FigureSchema,
  pause: ButtonSchema,
  skip: ButtonSchema,
};

export const ScreenSchema = v.variant('kind', [
  v.object({
    kind: v.literal('idle'),
    prompt: v.string(),
    figure: FigureSchema,
    title: v.string(),
    detail: v.string(),
    /** Null for a locked course, which shows `lockedNote` in its place. */
    button: v.nullable(ButtonSchema),
    lockedNote: v.string(),
  }),
  v.object({ kind: v.literal('work'), ...playing }),
  v.object({ kind: v.literal('rest'), ...playing }),
  v.object({
    kind: v.literal('paused'),
    glance: GlanceSchema,
    title: v.string(),
    countdownUnit: v.string(),
    secondary: v.array(ButtonSchema),
    primary: ButtonSchema,
  }),
  v.object({ kind: v.literal('end'), back: ButtonSchema, choices: v.array(ButtonSchema) }),
  v.object({
    kind: v.literal('summary'),
    title: v.string(),
    duration: v.string(),
    durationUnit: v.string(),
    stats: v.array(StatSchema),
    done: ButtonSchema,
  }),
]);

/** Lies over the top of the screen, clear of its controls. The whole of it is the `dismiss` button. */
export const NoticeSchema = v.object({ text: v.string(), dismiss: ButtonSchema });

/** Ready to draw: every word is here, so neither watch app has text or rules of its own. */
export const WatchViewSchema = v.object({
  language: v.picklist(LANGUAGES),
  screen: ScreenSchema,
  notice: v.nullable(NoticeSchema),
  /** A countdown is running with no exercise session to keep the app alive. */
  keepScreenOn: v.boolean(),
  /** For a moment, the actions that may have come to lie under the finger. The core would not act on them. */
  deafTo: v.array(WatchActionSchema),
});

export type WatchAction = v.InferOutput<typeof WatchActionSchema>;
export type WatchButton = v.InferOutput<typeof ButtonSchema>;
export type WatchFigure = v.InferOutput<typeof FigureSchema>;
export type WatchRing = v.InferOutput<typeof RingSchema>;
export type WatchStatus = v.InferOutput<typeof StatusSchema>;
export type WatchGlance = v.InferOutput<typeof GlanceSchema>;
export type WatchScreen = v.InferOutput<typeof ScreenSchema>;
export type ScreenOf<Kind extends WatchScreen['kind']> = Extract<WatchScreen, { kind: Kind }>;
export type WatchView = v.InferOutput<typeof WatchViewSchema>;
