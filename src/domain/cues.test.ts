import { expect, test } from 'vitest';

import { captionAt, planCues } from './cues';

const LENGTHS = { 'name.squat': 900, 'tip.squat': 6000, three: 500, two: 500, one: 500 };
const squatFor = (seconds) => ({ steps: [{ kind: 'work', moveId: 'squat', seconds }], stepIndex: 0 });
const planOf = (seconds) =>
  planCues(squatFor(seconds), LENGTHS).map(({ lines, atMs }) => `${atMs / 1000} ${lines}`);

test('a move has its name at the start, its tip at halfway and a count on its last seconds', () => {
  expect(planOf(30)).toEqual(['0 name.squat', '15 tip.squat', '27 three', '28 two', '29 one']);
});

test('a tip that would run into the count moves up', () => {
  expect(planOf(14)[1]).toBe('5 tip.squat');
});

test('a tip is dropped before a name or a count', () => {
  expect(planOf(9)).toEqual(['0 name.squat', '6 three', '7 two', '8 one']);
});

test('the caption is the line being spoken, and between lines the tip', () => {
  const captions = [0, 5000, 28_000].map((stepMs) => captionAt({ ...squatFor(30), stepMs }, LENGTHS));
  expect(captions).toEqual([['name.squat'], ['tip.squat'], ['two']]);
});
