import { join } from 'node:path';

import type { Language } from '@/domain/language';
import type { LineId } from '@/domain/lines';
import { lineText } from '@/localization/lineText';

import { decode, type Decoded, encode, rmsDb } from '../audio';

import { cutOut } from './cut';
import { errorRate } from './errorRate';
import { type Clip, sha256 } from './manifest';
import { LISTENING_FORMAT, type Models, SPEECH_FORMAT } from './models';
import { spokenText, type Take, VOICES } from './script';

const TARGET_LUFS = -16;
const TOLERANCE_LU = 0.75;
const HIGHEST_PEAK_DB = -1.5;
const LEVELLING_ROUNDS = 6;

export type Recording = { lineId: LineId; file: string; clip: Omit<Clip, 'takesTried'> };

/** The limiter and the encoder both move the level, so the file is measured and made again until it is right. */
async function master(samples: Float32Array, file: string): Promise<Decoded> {
  const fadeOutAt = samples.length / SPEECH_FORMAT.rate - 0.02;
  let gainDb = TARGET_LUFS - rmsDb(samples);
  let limitDb = HIGHEST_PEAK_DB - 1;
  for (let round = 1; ; round++) {
    const filters = [
      'highpass=60',
      `volume=${gainDb}dB`,
      `alimiter=limit=${limitDb}dB:level=false:latency=true`,
      'afade=in:d=0.005',
      `afade=out:st=${fadeOutAt}:d=0.02`,
    ];
    await encode(samples, SPEECH_FORMAT, { file, filters, kbps: 48 });
    const decoded = await decode(file, LISTENING_FORMAT);
    const shortfall = TARGET_LUFS - decoded.loudness.lufs;
    const peaksTooHigh = decoded.loudness.truePeakDb >= HIGHEST_PEAK_DB;
    if (round === LEVELLING_ROUNDS || (!peaksTooHigh && Math.abs(shortfall) < TOLERANCE_LU)) return decoded;
    gainDb += shortfall;
    if (peaksTooHigh) limitDb -= 0.7;
  }
}

/** Each clip starts on a second, as in the countdown. */
function onTheSeconds(clips: Float32Array[]): Float32Array {
  const { rate } = LISTENING_FORMAT;
  const joined = new Float32Array(Math.max(...clips.map((clip, index) => index * rate + clip.length)));
  clips.forEach((clip, index) => joined.set(clip, index * rate));
  return joined;
}

/** Speaks a passage into `folder` and transcribes the finished files. A take that cannot be cut gives nothing. */
export async function record(
  models: Models,
  { language, passage, take }: { language: Language; passage: LineId[]; take: Take },
  folder: string,
): Promise<Recording[]> {
  const mastered = [];
  for (const lineId of passage) {
    const piece = cutOut(await models.speak(language, spokenText(lineId, language), take));
    if (!piece) return [];
    const file = join(folder, `${language}.${lineId}.m4a`);
    mastered.push({ lineId, file, ...(await master(piece, file)) });
  }

  const transcript = await models.listen(language, onTheSeconds(mastered.map(({ samples }) => samples)));
  const expected = await models.units(
    language,
    passage.map((lineId) => lineText(lineId, language)).join(' '),
  );
  const error = errorRate(expected, await models.units(language, transcript));

  return mastered.map(({ lineId, file, loudness, samples }) => ({
    lineId,
    file,
    clip: {
      text: lineText(lineId, language),
      spoken: spokenText(lineId, language),
      voice: VOICES[language],
      take,
      durationMs: Math.ceil((samples.length / LISTENING_FORMAT.rate) * 1000),
      ...loudness,
      transcript,
      error: Number(error.toFixed(4)),
      sha256: sha256(file),
    },
  }));
}
