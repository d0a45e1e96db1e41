import { expect, it } from 'vitest';

import { LANGUAGES } from '@/domain/language';
import { LINE_IDS } from '@/domain/lines';

import { lineText } from './lineText';

it('words each kind of line', () => {
  expect(lineText('next.pelvic_tilt', 'en')).toBe(
    'Coming up: Pelvic tilt. Lie on your back with your knees bent.',
  );
  expect(lineText('name.squat', 'ja')).toBe('スクワット');
  expect(lineText('tip.knee_forearm_plank', 'zh')).toBe('收紧腹部，自然呼吸。');
  expect(lineText('switchSides', 'en')).toBe('Switch sides.');
});

it.each(LANGUAGES)('has a finished text of its own for every line in %s', (language) => {
  const texts = LINE_IDS.map((lineId) => lineText(lineId, language));
  expect(texts.filter((text) => !text || /[{}]/.test(text))).toEqual([]);
  expect(new Set(texts).size).toBe(LINE_IDS.length);
});
