import { rename, rm } from 'node:fs/promises';
import path from 'node:path';

import { ROOT, runExpo } from '../expo';

async function build(): Promise<void> {
  for (const platform of ['ios', 'android']) {
    await runExpo('.', [
      'export',
      '--platform',
      platform,
      '--source-maps',
      '--output-dir',
      `dist/${platform}`,
    ]);
  }
  // Expo exports only into the project that it is run in.
  await runExpo('wear', ['export', '--platform', 'android', '--source-maps']);
  await rm(path.join(ROOT, 'dist/wear'), { recursive: true, force: true });
  await rename(path.join(ROOT, 'wear/dist'), path.join(ROOT, 'dist/wear'));
}

void build();
