import { expect, test } from 'vitest';

import { simulate } from './simulate';

test('the seven promises hold on random schedules', async () => {
  const tally = await simulate(2027, 1500);

  expect(tally.completions).toBeGreaterThan(200);
  expect(tally.handOvers).toBeGreaterThan(200);
  expect(tally.kills).toBeGreaterThan(200);
});
