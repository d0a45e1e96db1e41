import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { setTimeout } from 'node:timers/promises';

import { startExpo } from '../../tools/expo';

import { PORTS, servePage } from './page';

/** Has Metro build what a page loads, waiting for it to start if need be. */
async function warmUp(pageUrl: string): Promise<void> {
  const page = await fetch(pageUrl).catch(() => null);
  if (!page) return setTimeout(250).then(() => warmUp(pageUrl));
  const [, script = ''] = /src="([^"]+\.bundle[^"]*)"/.exec(await page.text()) ?? [];
  await (await fetch(new URL(script, pageUrl))).arrayBuffer();
}

async function start(): Promise<void> {
  startExpo('dev/phone', ['start', '--localhost', '--port', String(PORTS.phone)]).on('exit', (code) =>
    process.exit(code),
  );
  // The same Metro on a second port gives the watch an origin, and so a storage, of its own.
  createServer((socket) =>
    pipeline(socket, connect(PORTS.phone, 'localhost'), socket, () => socket.destroy()),
  ).listen(PORTS.watch, 'localhost');
  await warmUp(`http://localhost:${PORTS.phone}/`);
  await warmUp(`http://localhost:${PORTS.watch}/watch.html`);
  await servePage();
}

void start();
