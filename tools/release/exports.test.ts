import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, test } from 'vitest';

import { ROOT } from '../expo';

/** The files that went into an export of `npm run build`, from its source map. */
function sourcesOf(app) {
  const folder = path.join(ROOT, 'dist', app);
  const maps = readdirSync(folder, { recursive: true }).filter((file) => file.endsWith('.map'));
  return maps.flatMap((file) => JSON.parse(readFileSync(path.join(folder, file), 'utf8')).sources);
}

describe.each([
  ['ios', 'deviceTransport.ios.ts'],
  ['android', 'deviceTransport.android.ts'],
  ['wear', 'deviceTransport.android.ts'],
])('the %s export', (app, transport) => {
  const own = sourcesOf(app).filter((source) => !source.includes('node_modules'));

  test('holds the rules and the real link', () => {
    expect(own).toEqual(
      expect.arrayContaining(['/src/domain/workout/decide.ts', `/src/services/link/${transport}`]),
    );
  });

  test('holds nothing of dev/, the tools or the tests', () => {
    expect(own.filter((source) => /\/(dev|tools|bench|e2e)\/|\.test\./.test(source))).toEqual([]);
  });
});

test('the Wear OS export carries no router, Skia, Reanimated or Redux', () => {
  expect(sourcesOf('wear').filter((source) => /expo-router|skia|reanimated|redux/i.test(source))).toEqual([]);
});
