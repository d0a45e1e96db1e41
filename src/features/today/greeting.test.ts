import { expect, test } from 'vitest';

import { timeOfDay } from './greeting';

test('the small hours are still evening', () => {
  expect([0, 3, 4, 11, 12, 17, 18].map(timeOfDay).join(' ')).toBe(
    'evening evening morning morning day day evening',
  );
});
