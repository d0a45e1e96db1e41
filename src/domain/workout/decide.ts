import { followAsk } from './asking';
import { passTime } from './clock';
import { deletedMark, isRunBy } from './copy';
import { type Decision, keepAndAnnounce } from './decision';
import { noteHealthWrite, payHealthDebt } from './healthDebt';
import { doRounds, expire, pinRunningWorkout, resend, RESEND_MS } from './housekeeping';
import { dropStaleHeartRate, HEART_RATE_LIFE_MS, noteEnergy, noteHeartRate } from './measuring';
import { displayedRun, isHeardRunning } from './mirror';
import { adopt, receive } from './receiving';
import { allHeld, findHeld, type Input, type Now, shownCopy, type State } from './state';
import { cancelStart, continueOn, interrupt, routeTap, start, unansweredStart } from './taps';
import { vibrateOnTransition } from './vibrations';

function apply(decision: Decision, input: Exclude<Input, { type: 'heartRate' | 'energy' }>): void {
  const { state } = decision;
  switch (input.type) {
    case 'tick':
      return;
    case 'start':
      return start(decision, input.id, input.course, input.on);
    case 'retryStart': {
      const copy = unansweredStart(state);
      return copy && continueOn(decision, copy, 'watch');
    }
    case 'cancelStart':
      return cancelStart(decision);
    case 'tap': {
      const held = state.open[input.id];
      return held && routeTap(decision, held.copy, input.kind);
    }
    case 'move': {
      const held = state.open[input.id];
      return held && continueOn(decision, held.copy, input.to);
    }
    case 'interrupt':
      return interrupt(decision);
    case 'delete': {
      const held = findHeld(state, input.id);
      return held && keepAndAnnounce(decision, deletedMark(held.copy));
    }
    case 'prefer':
      Object.assign(state, input.preferences);
      return;
    case 'loaded':
      return adopt(decision, input.records);
    case 'received':
      return receive(decision, input.message);
    case 'reach':
      state.reach = input.reach;
      return resend(decision);
    case 'healthAccess':
      state.healthAccess = input.access;
      return allHeld(state).forEach(({ copy }) => payHealthDebt(decision, copy.id));
    case 'healthWrite':
      return noteHealthWrite(decision, input.id, input.version, input.written);
  }
}

/** All the rules of a workout and of the link. Pure: the effects are for the runtime to carry out, in order. */
export function decide(state: State, input: Input, now: Now): Decision {
  const decision: Decision = { state: { ...state }, effects: [] };
  // Readings come often and move no clock, so that they cost no save.
  if (input.type === 'heartRate') noteHeartRate(decision, input.bpm, now.timeoutsMs);
  else if (input.type === 'energy') noteEnergy(decision, input.kcal);
  else {
    pinRunningWorkout(decision);
    passTime(decision, now);
    apply(decision, input);
    expire(decision);
    followAsk(decision);
    doRounds(decision);
    dropStaleHeartRate(decision);
    vibrateOnTransition(decision, state);
  }
  return decision;
}

/** When the next tick is due on each clock. The workout's fall on its own whole seconds, so cues and digits agree. */
export function nextTicks(state: State): { workoutMs: number | null; timeoutsMs: number } {
  const { ask, heartRate, now } = state;
  const copy = shownCopy(state);
  const isCounting = copy && (isRunBy(state.device, copy) || isHeardRunning(state, copy));
  return {
    workoutMs: isCounting ? now.workoutMs + 1000 - (displayedRun(state, copy).stepMs % 1000) : null,
    timeoutsMs: Math.min(
      state.resentAtMs + RESEND_MS,
      ask && ask.status !== 'unanswered' ? ask.deadlineMs : Infinity,
      heartRate ? heartRate.atMs + HEART_RATE_LIFE_MS + 1 : Infinity,
    ),
  };
}
