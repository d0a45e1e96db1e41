import type { Timer } from '@/runtime/ports';
import { createAlarm } from '@/runtime/timing';

const STEP_MS = 40;

export type Fader = {
  level: () => number;
  fadeTo: (level: number, overMs: number) => void;
};

export function createFader(timer: Timer, onChange: () => void): Fader {
  const setStep = createAlarm(timer, step);
  let level = 1;
  let fade = { from: 1, to: 1, startMs: 0, overMs: 0 };

  function step(): void {
    const done = fade.overMs > 0 ? Math.min(1, (timer.now() - fade.startMs) / fade.overMs) : 1;
    level = fade.from + (fade.to - fade.from) * done;
    setStep(done < 1 ? timer.now() + STEP_MS : null);
    onChange();
  }

  return {
    level: () => level,
    fadeTo(to, overMs) {
      fade = { from: level, to, startMs: timer.now(), overMs };
      step();
    },
  };
}
