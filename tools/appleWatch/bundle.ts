import { resolve } from 'node:path';

import { buildSync } from 'esbuild';

export const ROOT = resolve(__dirname, '../..');

/** The watch core as one script for QuickJS. Names are kept, so that a logged stack can be read. */
export function buildBundle(): string {
  const { outputFiles } = buildSync({
    absWorkingDir: ROOT,
    entryPoints: ['src/watch/apple/main.ts'],
    bundle: true,
    format: 'iife',
    platform: 'neutral',
    target: 'es2023',
    charset: 'utf8',
    minifySyntax: true,
    minifyWhitespace: true,
    write: false,
  });
  return outputFiles.map(({ text }) => text).join('');
}
