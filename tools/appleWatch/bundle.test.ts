import { expect, it } from 'vitest';

import { buildBundle } from './bundle';

it('is under 300 KB, since the watch parses it at every launch', () => {
  expect(Buffer.byteLength(buildBundle())).toBeLessThan(300_000);
});
