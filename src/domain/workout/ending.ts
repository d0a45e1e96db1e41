import type { OpenCopy, Result } from './copy';
import { type Decision, keepAndAnnounce } from './decision';
import { payHealthDebt } from './healthDebt';
import { betterResult } from './merge';
import { makeResult } from './result';
import { endRun } from './run';

/** Ends the run. A discard passes no result, and so neither adds nor removes one. */
export function end(decision: Decision, copy: OpenCopy, result: Result | null): void {
  keepAndAnnounce(decision, { ...copy, run: endRun(copy.run), result: betterResult(copy.result, result) });
  payHealthDebt(decision, copy.id);
}

export function finish(decision: Decision, copy: OpenCopy, kind: Result['kind']): void {
  end(decision, copy, makeResult(copy.run, kind, decision.state.device, decision.state.weightKg));
}
