import { courseById } from '@/data/courses';
import type { Category } from '@/domain/course';
import { planCues } from '@/domain/cues';
import type { Language } from '@/domain/language';
import type { Position } from '@/domain/steps';
import type { WorkoutView } from '@/domain/workout/view';
import type { Timer } from '@/runtime/ports';

import type { AudioOutput, MusicTrack } from './audioOutput';
import { LINE_LENGTHS } from './lineLengths';
import { createMixer } from './mixer';

const TRACKS: Record<Category, MusicTrack> = {
  stretch: 'calm',
  core: 'steady',
  lower: 'steady',
  upper: 'steady',
  cardio: 'upbeat',
};

/** How late a cue may still start. A count that is late is wrong. */
const LATE_MS = { count: 500, line: 1500 };

export type Sound = { language: Language; title: string; musicVolume: number; muted: boolean };

export type Coach = {
  /** Tell it of every change. `workout` is null while no Player is open. */
  follow: (workout: WorkoutView | null, sound: Sound) => void;
  /** The closing line, which plays to its end whatever screen comes next. */
  congratulate: (sound: Sound) => void;
};

export function createCoach(
  output: AudioOutput,
  timer: Timer,
  onUnspoken: (unspoken: boolean) => void,
): Coach {
  const mixer = createMixer(output, timer, {
    onUnspoken,
    onSilence: () => state === 'closing' && stop('off'),
  });
  let state: 'off' | 'paused' | 'playing' | 'closing' = 'off';
  /** Cues up to here are done with, whether or not they were spoken. */
  let passed: Position & { id: string } = { id: '', stepIndex: 0, stepMs: 0 };
  let voice: Language | null = null;

  function stop(next: 'off' | 'paused'): void {
    if (state === next || state === 'off') return;
    state = next;
    mixer.setMusicVolume(0);
    mixer.hush();
    if (next === 'off') output.release();
    else output.pause();
  }

  function speakDueCue(workout: WorkoutView, language: Language): void {
    const { id, stepIndex, stepMs } = workout;
    const cues = planCues(workout, LINE_LENGTHS[language]);
    const passedMs = passed.id === id && passed.stepIndex === stepIndex ? passed.stepMs : -1;
    const due = cues.findLast(({ atMs }) => atMs > passedMs && atMs <= stepMs);
    if (due && stepMs - due.atMs < LATE_MS[due.isCount ? 'count' : 'line']) mixer.say(language, due.lines);
    else if (passedMs < 0) mixer.hush();

    const next = cues.find(({ atMs }) => atMs > stepMs);
    const [line] = next?.lines ?? [];
    if (next && line && next.atMs - stepMs <= 1000) mixer.expect(language, line);
  }

  function play(workout: WorkoutView, { language, title, musicVolume, muted }: Sound): void {
    // The loop runs even when it is silent: it keeps the app alive, and only a playing player notices a call.
    if (state !== 'playing') output.playMusic(TRACKS[courseById(workout.courseId).category], title);
    state = 'playing';
    mixer.setMusicVolume(muted ? 0 : musicVolume);
    if (voice !== (muted ? null : language)) mixer.hush();
    voice = muted ? null : language;

    const { id, stepIndex, stepMs } = workout;
    const isBehind = passed.id === id && (stepIndex - passed.stepIndex || stepMs - passed.stepMs) <= 0;
    if (isBehind) return;
    if (voice) speakDueCue(workout, voice);
    passed = { id, stepIndex, stepMs };
  }

  return {
    follow(workout, sound) {
      if (workout?.running) play(workout, sound);
      else if (state !== 'closing') stop(workout ? 'paused' : 'off');
    },
    congratulate({ language, muted }) {
      if (state !== 'playing' || muted) return;
      state = 'closing';
      mixer.say(language, ['closing']);
    },
  };
}
