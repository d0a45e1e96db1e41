import type { OpenRun } from './copy';
import type { Decision } from './decision';
import { runningHere, type State } from './state';

export const HEART_RATE_LIFE_MS = 10_000;
export const BPM_RANGE = { min: 25, max: 250 };
/** Well past what any course can burn. */
export const MAX_KCAL = 2000;

/** Not saved by itself: the totals go with the next second's save. */
function addToRun(state: State, change: (measured: OpenRun['measured']) => OpenRun['measured']): boolean {
  const copy = runningHere(state);
  if (!copy || state.device !== 'watch') return false;
  const run = { ...copy.run, measured: change(copy.run.measured) };
  state.open = { ...state.open, [copy.id]: { copy: { ...copy, run }, sync: 'unconfirmed' } };
  return true;
}

/** On the watch a reading from the sensor, on the phone one from the watch. Sensors report 0 off the wrist. */
export function noteHeartRate({ state, effects }: Decision, reading: number, atMs: number): void {
  const bpm = Math.round(reading);
  if (!(bpm >= BPM_RANGE.min && bpm <= BPM_RANGE.max)) return;
  state.heartRate = { bpm, atMs };
  const added = addToRun(state, (sums) => ({
    ...sums,
    bpmSum: sums.bpmSum + bpm,
    bpmCount: sums.bpmCount + 1,
  }));
  if (added && state.reach === 'reachable') effects.push({ type: 'sendHeartRate', bpm });
}

/** `kcal` is what was burnt since the last reading, so the seconds since then count as measured. */
export function noteEnergy({ state }: Decision, kcal: number): void {
  if (!(kcal > 0 && kcal < MAX_KCAL)) return;
  addToRun(state, (sums) => ({
    ...sums,
    ms: sums.ms + state.playedSinceEnergyMs,
    kcal: Math.min(MAX_KCAL, Math.round((sums.kcal + kcal) * 1000) / 1000),
  }));
  state.playedSinceEnergyMs = 0;
}

export function dropStaleHeartRate({ state }: Decision): void {
  if (state.heartRate && state.now.timeoutsMs - state.heartRate.atMs > HEART_RATE_LIFE_MS)
    state.heartRate = null;
}
