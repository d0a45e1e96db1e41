import { BREATH_MS } from '@/domain/cues';
import type { Language } from '@/domain/language';
import type { LineId } from '@/domain/lines';
import type { Timer } from '@/runtime/ports';
import { createAlarm } from '@/runtime/timing';

import type { AudioOutput } from './audioOutput';
import { createFader } from './fader';
import { LINE_LENGTHS } from './lineLengths';

const UNDER_VOICE = 0.25;
const FADE_DOWN_MS = 700;
const FADE_UP_MS = 600;
/** Longer than a second, so the music stays low from one cue to the next. */
const STAY_LOW_MS = 1200;
const START_LIMIT_MS = 800;

type Events = {
  /** Whether the last line failed to start. */
  onUnspoken: (unspoken: boolean) => void;
  onSilence: () => void;
};

export type Mixer = {
  setMusicVolume: (volume: number) => void;
  /** A line is due in a second: loads it and lowers the music. */
  expect: (language: Language, line: LineId) => void;
  say: (language: Language, lines: readonly LineId[]) => void;
  hush: () => void;
};

/** Lays the voice over the music. It goes by the clips' known lengths, so a player that hangs holds nothing up. */
export function createMixer(output: AudioOutput, timer: Timer, { onUnspoken, onSilence }: Events): Mixer {
  const fader = createFader(timer, () => output.setMusicVolume(musicVolume * fader.level()));
  const setFadeUp = createAlarm(timer, () => fader.fadeTo(1, FADE_UP_MS));
  const setStartLimit = createAlarm(timer, () => onUnspoken(true));
  const setLineEnd = createAlarm(timer, sayNext);
  let musicVolume = 0;
  let speech: { language: Language; lines: readonly LineId[] } | null = null;
  let prepare: (() => void) | null = null;

  function sayNext(): void {
    const [line, ...later] = speech?.lines ?? [];
    if (!speech || !line) return fallSilent();
    const lengthMs = LINE_LENGTHS[speech.language][line] + BREATH_MS;
    speech.lines = later;
    setStartLimit(timer.now() + START_LIMIT_MS);
    setLineEnd(timer.now() + START_LIMIT_MS + lengthMs);
    output.speak(speech.language, line, () => {
      setStartLimit(null);
      setLineEnd(timer.now() + lengthMs);
      onUnspoken(false);
    });
  }

  function fallSilent(): void {
    speech = null;
    prepare?.();
    prepare = null;
    setFadeUp(timer.now() + STAY_LOW_MS);
    onSilence();
  }

  return {
    setMusicVolume(volume) {
      musicVolume = volume;
      output.setMusicVolume(volume * fader.level());
    },
    expect(language, line) {
      prepare = () => output.prepareLine(language, line);
      fader.fadeTo(UNDER_VOICE, FADE_DOWN_MS);
      if (!speech) fallSilent();
    },
    say(language, lines) {
      speech = { language, lines };
      prepare = null;
      setFadeUp(null);
      fader.fadeTo(UNDER_VOICE, 0);
      sayNext();
    },
    hush() {
      speech = null;
      prepare = null;
      [setFadeUp, setStartLimit, setLineEnd].forEach((setAlarm) => setAlarm(null));
      output.hush();
      fader.fadeTo(1, FADE_UP_MS);
      onUnspoken(false);
    },
  };
}
