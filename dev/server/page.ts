import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import path from 'node:path';

import { build } from 'esbuild';
import sirv from 'sirv';

import { ROOT } from '../../tools/expo';

const PAGE_PORT = Number(process.env.PORT || 8081);
export const PORTS = { page: PAGE_PORT, phone: PAGE_PORT + 1, watch: PAGE_PORT + 2 };

export async function serve(port: number, listener: RequestListener): Promise<void> {
  await once(createServer(listener).listen(port, 'localhost'), 'listening');
}

/** Call it last: the address that it prints says that everything is ready. */
export async function servePage(): Promise<void> {
  const folder = path.join(ROOT, 'dev/page');
  const { outputFiles } = await build({
    entryPoints: [path.join(folder, 'panel.ts')],
    bundle: true,
    write: false,
  });
  const pageFiles = sirv(folder, { dev: true });
  const assets = sirv(path.join(ROOT, 'assets'), { dev: true });
  await serve(PORTS.page, (request, response) => {
    if (request.url === '/panel.js')
      response.setHeader('Content-Type', 'text/javascript').end(outputFiles[0]?.text);
    else pageFiles(request, response, () => assets(request, response));
  });
  console.log(`\nOnemat is at http://localhost:${PORTS.page}\n`);
}
