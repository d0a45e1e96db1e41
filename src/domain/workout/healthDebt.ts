import type { Device } from '../device';

import { type Copy, type HealthMark, isDeleted, resultOf } from './copy';
import { type Decision, keepAndAnnounce } from './decision';
import { healthVersion } from './result';
import { findHeld } from './state';

export function owesHealth(device: Device, copy: Copy): boolean {
  const result = resultOf(copy);
  return result?.health === device && result.activeSec > 0;
}

function mark(decision: Decision, copy: Copy, health: HealthMark): void {
  if (!isDeleted(copy) && copy.result)
    keepAndAnnounce(decision, { ...copy, result: { ...copy.result, health } });
}

/** Writes the workout to Health if this device owes that. A watch that cannot write leaves it to the phone. */
export function payHealthDebt(decision: Decision, id: string): void {
  const { state } = decision;
  const copy = findHeld(state, id)?.copy;
  if (!copy || isDeleted(copy) || !copy.result || !owesHealth(state.device, copy)) return;
  if (state.healthAccess === 'granted') {
    decision.effects.push({ type: 'writeHealth', id, courseId: copy.courseId, result: copy.result });
  } else if (state.healthAccess !== null && state.device === 'watch') {
    mark(decision, copy, 'phone');
  }
}

export function noteHealthWrite(decision: Decision, id: string, version: number, written: boolean): void {
  const { state } = decision;
  const copy = findHeld(state, id)?.copy;
  const result = copy && resultOf(copy);
  // A better result may have come while the store was busy; it has a write of its own.
  if (!copy || !result || result.health === 'written' || healthVersion(result) !== version) return;
  if (written) mark(decision, copy, 'written');
  else if (state.device === 'watch') mark(decision, copy, 'phone');
  else if (!state.healthFailedIds.includes(id)) state.healthFailedIds = [...state.healthFailedIds, id];
}
