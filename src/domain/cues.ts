import type { LineId } from './lines';
import { type Phase, phaseAt, type Place, stepAt } from './steps';

/** Lines spoken back to back. A cue starts on a whole second of its step, which is when the workout ticks. */
export type Cue = { atMs: number; endMs: number; lines: readonly LineId[]; isCount: boolean };

export type LineLengths = Readonly<Record<LineId, number>>;

export const BREATH_MS = 120;
const COUNT = ['three', 'two', 'one'] as const;

function cueAt(second: number, lines: LineId[], lengths: LineLengths, isCount = false): Cue {
  const spokenMs = lines.reduce((sum, line) => sum + lengths[line], 0) + BREATH_MS * (lines.length - 1);
  return { atMs: second * 1000, endMs: second * 1000 + spokenMs, lines, isCount };
}

function firstLines(place: Omit<Place, 'stepMs'>): LineId[] {
  const { moveId, side } = stepAt(place);
  const byPhase: Record<Phase, LineId[]> = {
    ready: ['opening', `next.${moveId}`],
    rest: [`next.${moveId}`],
    switch: ['switchSides'],
    work: side ? [`name.${moveId}`, side] : [`name.${moveId}`],
  };
  return byPhase[phaseAt(place)];
}

/** The cues of one step, in order and never overlapping. When room is short the tip moves up, then goes. */
export function planCues(place: Omit<Place, 'stepMs'>, lengths: LineLengths): Cue[] {
  const { kind, moveId, seconds } = stepAt(place);
  const first = cueAt(0, firstLines(place), lengths);
  const countFrom = seconds - COUNT.length;
  if (first.endMs > countFrom * 1000) return [first];

  const counts = COUNT.map((line, index) => cueAt(countFrom + index, [line], lengths, true));
  const latestTipSecond = Math.floor(countFrom - lengths[`tip.${moveId}`] / 1000);
  const tip = cueAt(Math.min(Math.floor(seconds / 2), latestTipSecond), [`tip.${moveId}`], lengths);
  return kind === 'work' && tip.atMs >= first.endMs ? [first, tip, ...counts] : [first, ...counts];
}

/** What is being said, and between cues the line most worth reading. */
export function captionAt(place: Place, lengths: LineLengths): readonly LineId[] {
  const spoken = planCues(place, lengths).find((cue) => cue.atMs <= place.stepMs && place.stepMs < cue.endMs);
  const { kind, moveId } = stepAt(place);
  return spoken?.lines ?? (kind === 'work' ? [`tip.${moveId}`] : firstLines(place).slice(-1));
}
