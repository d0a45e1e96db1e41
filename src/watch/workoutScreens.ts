import type { Step } from '@/domain/course';
import { countMoves, moveNumberAt, nextWorkIndex, phaseAt, secondsLeft, stepAt } from '@/domain/steps';
import type { WorkoutView } from '@/domain/workout/view';
import { DASH } from '@/localization/figures';
import { fill, type WatchText } from '@/localization/watchText';

import { buttonFor } from './buttons';
import type { ScreenOf, WatchAction, WatchGlance, WatchStatus } from './watchView';

function nameOf({ moves, words }: WatchText, { moveId, side }: Pick<Step, 'moveId' | 'side'>): string {
  const name = moves[moveId].short ?? moves[moveId].name;
  return side ? fill(words[side], { name }) : name;
}

function nextName(text: WatchText, workout: WorkoutView): string {
  const next = workout.steps[nextWorkIndex(workout)];
  if (!next) return text.words.finish;
  // Only the rest screen has room for both the move and its side.
  if (workout.running && stepAt(workout).kind === 'rest') return nameOf(text, next);
  return next.side === 'right' ? text.words.otherSide : nameOf(text, { moveId: next.moveId });
}

function glanceOf(text: WatchText, workout: WorkoutView): WatchGlance {
  const step = stepAt(workout);
  const phase = phaseAt(workout);
  return {
    ring: {
      tone: workout.running ? step.kind : 'paused',
      secondsLeft: secondsLeft(workout),
      seconds: step.seconds,
    },
    name: phase === 'work' ? nameOf(text, step) : text.words[phase],
    countdown: String(secondsLeft(workout)),
    progress: `${moveNumberAt(workout)}/${countMoves(workout.steps)}`,
    nextLabel: text.words.next,
    next: nextName(text, workout),
  };
}

function statusOf(text: WatchText, { role, heartRate, kcal }: WorkoutView): WatchStatus {
  if (role !== 'leading') return { kind: 'mirror', takeOver: buttonFor(text, 'takeOver') };
  return {
    kind: 'vitals',
    heartRate: String(heartRate ?? DASH),
    heartRateLabel: text.words.heartRate,
    kcal: String(kcal),
    kcalUnit: text.words.kcal,
  };
}

export function playingScreen(text: WatchText, workout: WorkoutView): ScreenOf<'work' | 'rest'> {
  const { kind, moveId, side } = stepAt(workout);
  return {
    kind,
    glance: glanceOf(text, workout),
    status: statusOf(text, workout),
    figure: { id: moveId, mirrored: side === 'right', playing: kind === 'work' },
    pause: buttonFor(text, 'pause', workout.pendingTap),
    skip: buttonFor(text, 'skip', workout.pendingTap),
  };
}

export function pausedScreen(text: WatchText, workout: WorkoutView): ScreenOf<'paused'> {
  const { words } = text;
  const titles = { leading: words.paused, mirroring: words.pausedOnPhone, linkLost: words.linkLost };
  const isPhoneAway = workout.role === 'linkLost' || workout.tapUnanswered;
  const secondary: WatchAction[] = isPhoneAway ? ['end'] : ['end', 'skip'];
  return {
    kind: 'paused',
    glance: glanceOf(text, workout),
    title: titles[workout.role],
    countdownUnit: words.secondsUnit,
    secondary: secondary.map((action) => buttonFor(text, action, workout.pendingTap)),
    primary: buttonFor(text, isPhoneAway ? 'takeOver' : 'resume', workout.pendingTap),
  };
}

export function endScreen(text: WatchText, { pendingTap }: WorkoutView): ScreenOf<'end'> {
  // Keep for later lands where End was, so even a slow double tap loses nothing.
  const choices: WatchAction[] = ['savePartial', 'keepForLater', 'discard'];
  return {
    kind: 'end',
    back: buttonFor(text, 'back'),
    choices: choices.map((action) => buttonFor(text, action, pendingTap)),
  };
}
