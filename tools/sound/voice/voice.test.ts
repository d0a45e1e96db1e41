import { describe, expect, it } from 'vitest';

import lengths from '@/assets/voice/lengths.json';
import { LANGUAGES } from '@/domain/language';
import { LINE_IDS } from '@/domain/lines';

import { currentClip, readManifest } from './manifest';
import { longestMs } from './script';

const manifest = readManifest();

describe.each(LANGUAGES)('the %s voice', (language) => {
  const clips = manifest[language];
  const failing = (holds) => LINE_IDS.filter((lineId) => !holds(clips[lineId], lineId));

  it('has a checked clip of the current text of every line', () => {
    const stale = LINE_IDS.filter((lineId) => !currentClip(manifest, language, lineId));
    expect(stale, 'Run `npm run voice --prefix tools/sound`').toEqual([]);
  });

  it('says every line within its time', () => {
    expect(failing((clip, lineId) => clip.durationMs <= longestMs(lineId))).toEqual([]);
  });

  it('gives the app the real length of every clip', () => {
    expect(failing((clip, lineId) => clip.durationMs === lengths[language][lineId])).toEqual([]);
  });

  it('is transcribed with at most 5% error on average and 25% in any clip', () => {
    const total = LINE_IDS.reduce((sum, lineId) => sum + clips[lineId].error, 0);
    expect(total / LINE_IDS.length).toBeLessThanOrEqual(0.05);
    expect(failing((clip) => clip.error <= 0.25)).toEqual([]);
  });

  it('stays within 1 LU of −16 LUFS and under −1.5 dBTP', () => {
    expect(failing((clip) => Math.abs(clip.lufs + 16) <= 1 && clip.truePeakDb < -1.5)).toEqual([]);
  });
});
