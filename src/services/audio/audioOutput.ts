import type { Language } from '@/domain/language';
import type { LineId } from '@/domain/lines';

export type MusicTrack = 'calm' | 'steady' | 'upbeat';

/** One music player and one voice player. No call throws. */
export type AudioOutput = {
  /** Starts or continues the loop. `title` is shown on the lock screen. */
  playMusic: (track: MusicTrack, title: string) => void;
  setMusicVolume: (volume: number) => void;
  /** Loads a line ahead of its cue, so that it starts on the second. */
  prepareLine: (language: Language, line: LineId) => void;
  /** Cuts off the line before it. `onStart` is never called for a clip that is missing or hangs. */
  speak: (language: Language, line: LineId, onStart: () => void) => void;
  hush: () => void;
  /** Silences both players, and keeps them silent when the system tries to restart them. */
  pause: () => void;
  /** Pauses, and hands the audio back to other apps. */
  release: () => void;
  /** A call, an alarm, other audio or lost earbuds. */
  onInterruption: (listener: () => void) => void;
};
