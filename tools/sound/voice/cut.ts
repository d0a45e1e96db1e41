import { rmsDb } from '../audio';

import { type Speech, SPEECH_FORMAT } from './models';

const FRAME = SPEECH_FORMAT.rate / 100;
const SILENCE_BELOW_PEAK_DB = 40;
const FRAMES_BEFORE = 3;
const FRAMES_AFTER = 4;

/** The line without its lead-in or the silence around it. Nothing if the two run together. */
export function cutOut({ samples, pause }: Speech): Float32Array | undefined {
  const levels = Array.from({ length: Math.floor(samples.length / FRAME) }, (_, frame) =>
    rmsDb(samples.subarray(frame * FRAME, (frame + 1) * FRAME)),
  );
  const silence = Math.max(...levels) - SILENCE_BELOW_PEAK_DB;

  const audible = levels.map((level) => level > silence);

  let cut = 0;
  if (pause) {
    // The last silent moment, since the model sometimes hums in the middle of a long pause.
    cut = audible.lastIndexOf(false, pause[1] / FRAME);
    if (cut < pause[0] / FRAME) return undefined;
  }

  const from = Math.max(cut, audible.indexOf(true, cut) - FRAMES_BEFORE);
  const to = audible.lastIndexOf(true) + 1 + FRAMES_AFTER;
  return samples.subarray(from * FRAME, to * FRAME);
}
