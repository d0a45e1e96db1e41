import * as v from 'valibot';

import { isDeleted } from '@/domain/workout/copy';
import { TAP_KINDS } from '@/domain/workout/state';
import { Bpm, CopySchema, MAX_WALL_MS, StepIndex } from '@/storage/copySchema';
import { WatchSetupSchema } from '@/storage/smallFiles';

const VERSION = 1;
/** The wire is ASCII, so characters are bytes. */
const MAX_LENGTH = 32 * 1024;
const ASCII = /^[\t-~]*$/;

// Leaves the turn room to grow within what storage accepts.
const SentCopy = v.pipe(
  CopySchema,
  v.check((copy) => isDeleted(copy) || copy.run.turn <= MAX_WALL_MS),
);

const MessageSchema = v.variant('type', [
  v.object({
    type: v.literal('copy'),
    copy: SentCopy,
    tap: v.optional(v.object({ kind: v.picklist(TAP_KINDS), stepIndex: StepIndex })),
    answer: v.optional(v.literal(true)),
  }),
  v.object({ type: v.literal('heartRate'), bpm: Bpm }),
  v.object({ type: v.literal('setup'), setup: WatchSetupSchema }),
]);

const Envelope = v.pipe(
  v.string(),
  v.maxLength(MAX_LENGTH),
  v.regex(ASCII),
  v.parseJson(),
  v.looseObject({ version: v.pipe(v.number(), v.integer(), v.minValue(VERSION)) }),
);

export type Message = v.InferOutput<typeof MessageSchema>;

export function encodeMessage(message: Message): string {
  return JSON.stringify({ version: VERSION, ...message });
}

/** A message is taken whole or not at all. */
export function decodeMessage(text: string): Message | { type: 'newerVersion' | 'refused' } {
  const envelope = v.safeParse(Envelope, text, { abortEarly: true });
  if (!envelope.success) return { type: 'refused' };
  if (envelope.output.version > VERSION) return { type: 'newerVersion' };
  const message = v.safeParse(MessageSchema, envelope.output, { abortEarly: true });
  return message.success ? message.output : { type: 'refused' };
}
