import { readdirSync, statSync } from 'node:fs';

import { expect, it } from 'vitest';

import { projectPath } from './paths';

it('keeps voice, music and fonts under 22 MB together', () => {
  const sizes = ['voice', 'music', 'fonts'].flatMap((folder) =>
    readdirSync(projectPath('assets', folder), { recursive: true }).map(
      (file) => statSync(projectPath('assets', folder, file)).size,
    ),
  );
  expect(sizes.reduce((total, size) => total + size)).toBeLessThan(22_000_000);
});
