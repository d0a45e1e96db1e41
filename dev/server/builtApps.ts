import path from 'node:path';

import sirv from 'sirv';

import { DEVICES } from '@/domain/device';

import { ROOT, runExpo } from '../../tools/expo';

import { PORTS, serve, servePage } from './page';

/** Builds both dev entries optimised, and serves them with the page. */
export async function serveBuiltApps(): Promise<void> {
  for (const device of DEVICES) {
    await runExpo(`dev/${device}`, ['export', '--platform', 'web', '--source-maps']);
    await serve(
      PORTS[device],
      sirv(path.join(ROOT, 'dev', device, 'dist'), { single: true, ignores: false, etag: true }),
    );
  }
  await servePage();
}
