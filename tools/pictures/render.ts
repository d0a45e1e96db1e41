import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { MOVE_IDS } from '@/domain/moveId';
import { landmarksOf } from '@/figure/body/landmarks';
import { clipOf } from '@/figure/clip';
import type { SkiaApi } from '@/figure/skiaApi';
import { moves } from '@/localization/en/moves';

import { pictureOf } from './cells';
import { checkClip, describeFinding, isFault } from './checks';
import { figureNamed, FIGURES } from './figures';
import { indexFiles } from './indexFiles';
import { encode, loadNodeSkia, type Picture } from './nodeSkia';
import { FINGERPRINTS_FILE, OUTPUTS } from './outputs';
import { closeUp, contactSheet, filmstrips } from './previews';

const USAGE = `npm run pictures                          render the committed pictures that are stale
npm run pictures -- strip <id> [<id>...]  filmstrips and check results
npm run pictures -- pose <id> [seconds]   one large frame, and where each joint is
npm run pictures -- sheet                 docs/moves.png`;

function write(skia: SkiaApi, file: string, picture: Picture): void {
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, encode(skia, file, picture));
  console.log(file);
}

function renderStale(skia: SkiaApi): void {
  const before: Record<string, string> = existsSync(FINGERPRINTS_FILE)
    ? JSON.parse(readFileSync(FINGERPRINTS_FILE, 'utf8'))
    : {};
  const after: Record<string, string> = {};
  for (const { name, plan } of OUTPUTS) {
    const { fingerprint, files } = plan();
    after[name] = fingerprint;
    for (const [file, picture] of Object.entries(files)) {
      if (before[name] !== fingerprint || !existsSync(file)) write(skia, file, picture);
    }
  }
  for (const [file, text] of Object.entries(indexFiles())) writeFileSync(file, text);
  writeFileSync(FINGERPRINTS_FILE, `${JSON.stringify(after, null, 2)}\n`);
}

function renderStrips(skia: SkiaApi, ids: string[]): void {
  const figures = ids.map(figureNamed);
  for (const { id, animation } of figures) {
    const faults = checkClip(clipOf(animation)).filter(isFault).map(describeFinding);
    console.log([`${id}: ${faults.length > 0 ? 'FAILS' : 'passes'}`, ...faults].join('\n  '));
  }
  write(skia, join(tmpdir(), `strip-${ids[0]}.png`), pictureOf(filmstrips(figures)));
}

function renderPose(skia: SkiaApi, id: string, seconds?: string): void {
  const figure = figureNamed(id);
  const time = Number(seconds ?? figure.animation.poster);
  if (!(time >= 0)) throw new Error(`"${seconds}" is not a number of seconds.`);
  for (const { name, at, radius } of landmarksOf(clipOf(figure.animation).skeletonAt(time))) {
    console.log(
      `${name}: [${at.map((value) => value.toFixed(1)).join(', ')}], ${(at[1] - radius).toFixed(1)} off the mat`,
    );
  }
  write(skia, join(tmpdir(), `pose-${id}.png`), pictureOf(closeUp(figure, time)));
}

function renderSheet(skia: SkiaApi): void {
  const named = MOVE_IDS.flatMap((moveId) =>
    FIGURES.filter(({ id }) => id === moveId).map((figure) => ({ ...figure, name: moves[moveId].name })),
  );
  write(skia, 'docs/moves.png', pictureOf(contactSheet(named)));
}

async function main([command, ...rest]: string[]): Promise<void> {
  const skia = await loadNodeSkia();
  if (command === undefined) renderStale(skia);
  else if (command === 'strip' && rest[0]) renderStrips(skia, rest);
  else if (command === 'pose' && rest[0]) renderPose(skia, rest[0], rest[1]);
  else if (command === 'sheet') renderSheet(skia);
  else throw new Error(USAGE);
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
