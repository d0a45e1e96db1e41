import type { Step } from './course';

export type Position = { stepIndex: number; stepMs: number };
export type Place = Position & { steps: readonly Step[] };

/** The first rest is for getting ready, and the one between two sides for switching. */
export type Phase = 'ready' | 'work' | 'switch' | 'rest';

export function stepAt({ steps, stepIndex }: Omit<Place, 'stepMs'>): Step {
  const step = steps[stepIndex];
  if (!step) throw new RangeError(`A workout of ${steps.length} steps has no step ${stepIndex}`);
  return step;
}

export function phaseAt(place: Omit<Place, 'stepMs'>): Phase {
  const step = stepAt(place);
  if (step.kind === 'work') return 'work';
  if (place.stepIndex === 0) return 'ready';
  return step.side === 'right' ? 'switch' : 'rest';
}

/** -1 on the last move. */
export function nextWorkIndex({ steps, stepIndex }: Place): number {
  return steps.findIndex((step, index) => index > stepIndex && step.kind === 'work');
}

export function secondsLeft(place: Place): number {
  return stepAt(place).seconds - Math.floor(place.stepMs / 1000);
}

export function totalSeconds(steps: readonly Step[]): number {
  return steps.reduce((sum, step) => sum + step.seconds, 0);
}

export function secondsToEnd(place: Place): number {
  return secondsLeft(place) + totalSeconds(place.steps.slice(place.stepIndex + 1));
}

/** Both sides of a sided move count as one move, which its left side opens. */
export function opensMove(step: Step): boolean {
  return step.kind === 'work' && step.side !== 'right';
}

export function countMoves(steps: readonly Step[]): number {
  return steps.filter(opensMove).length;
}

/** The 3 of "3/8". A rest belongs to the move that follows it. */
export function moveNumberAt(place: Omit<Place, 'stepMs'>): number {
  const begun = countMoves(place.steps.slice(0, place.stepIndex));
  return stepAt(place).side === 'right' ? begun : begun + 1;
}

/** How much of the current move is done, from 0 to 1, over both of its sides. */
export function moveFractionAt(place: Place): number {
  const step = stepAt(place);
  const ofStep = step.kind === 'work' ? place.stepMs / (step.seconds * 1000) : 0;
  if (!step.side) return ofStep;
  return (ofStep + (step.side === 'right' ? 1 : 0)) / 2;
}
