import { expect, test } from 'vitest';

import { COURSES } from '@/data/courses';
import { planCues } from '@/domain/cues';
import { LANGUAGES } from '@/domain/language';

import { LINE_LENGTHS } from './lineLengths';

const COUNT = ['three', 'two', 'one'];

function linesDue({ kind, moveId, side }, stepIndex) {
  if (kind === 'work') return [`name.${moveId}`, ...(side ? [side] : []), `tip.${moveId}`, ...COUNT];
  if (stepIndex === 0) return ['opening', `next.${moveId}`, ...COUNT];
  return [side === 'right' ? 'switchSides' : `next.${moveId}`, ...COUNT];
}

test.each(LANGUAGES)('in %s no course has cues that overlap, and none loses a line', (language) => {
  for (const { id, steps } of COURSES) {
    steps.forEach((step, stepIndex) => {
      const cues = planCues({ steps, stepIndex }, LINE_LENGTHS[language]);
      const moments = [...cues.flatMap(({ atMs, endMs }) => [atMs, endMs]), step.seconds * 1000];
      expect(moments, id).toEqual(moments.toSorted((a, b) => a - b));
      expect(
        cues.flatMap((cue) => cue.lines),
        id,
      ).toEqual(linesDue(step, stepIndex));
    });
  }
});
