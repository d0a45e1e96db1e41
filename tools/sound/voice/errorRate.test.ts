import { expect, it } from 'vitest';

import { errorRate } from './errorRate';

const words = (text) => text.split(' ').filter(Boolean);

it.each([
  ['keep your back flat', 'keep your back flat', 0],
  ['keep your back flat', 'keep your bag flat', 0.25],
  ['keep your back flat', 'your back flat', 0.25],
  ['keep your back flat', 'and keep your back flat', 0.25],
  ['keep your back flat', 'keep back your flat', 0.5],
  ['keep your back flat', '', 1],
  ['heel taps', 'heal taps', 0.5],
  ['squats', 'thank you very much', 4],
  ['clamshell', 'clam shell', 0],
  ['pike push up', 'pike pushup', 0],
])('scores "%s" heard as "%s" at %d', (expected, heard, rate) => {
  expect(errorRate(words(expected), words(heard))).toBe(rate);
});
