import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { indexFiles } from './indexFiles';
import { FINGERPRINTS_FILE, OUTPUTS } from './outputs';

describe('the committed pictures (`npm run pictures` renews them)', () => {
  const committed = JSON.parse(readFileSync(FINGERPRINTS_FILE, 'utf8'));

  it.each(OUTPUTS)('are current for $name', ({ name, plan }) => {
    const { fingerprint, files } = plan();
    expect(committed[name]).toBe(fingerprint);
    expect(Object.keys(files).filter((file) => !existsSync(file))).toEqual([]);
  });

  it('are all listed for the apps', () => {
    for (const [file, text] of Object.entries(indexFiles())) expect(readFileSync(file, 'utf8')).toBe(text);
  });

  it('weigh under 8 MB together', () => {
    const sizes = readdirSync('assets/pictures', { recursive: true }).map(
      (file) => statSync(`assets/pictures/${file}`).size,
    );
    expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(8_000_000);
  });
});
