import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { ImageFormat } from '@shopify/react-native-skia/lib/commonjs/headless';

import FRAMES from '@/assets/pictures/watchFrames.json';
import type { SkiaApi } from '@/figure/skiaApi';
import { DARK } from '@/theme/palette';

import permissionTexts from '../../plugins/permissionTexts.json';
import { loadNodeSkia } from '../pictures/nodeSkia';

import { buildBundle, ROOT } from './bundle';
import { generatedSwift } from './generatedSwift';

const TARGET = join(ROOT, 'targets/watch');
const JPEG_QUALITY = 85;

function write(path: string, contents: string | Uint8Array): void {
  mkdirSync(dirname(join(TARGET, path)), { recursive: true });
  writeFileSync(join(TARGET, path), contents);
}

/** watchOS cannot decode WebP, and PNG would be six times the size. */
function sheetAsJpeg(skia: SkiaApi, id: string): Uint8Array {
  const webp = readFileSync(join(ROOT, `assets/pictures/watch/${id}.webp`));
  const sheet = skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(webp));
  const surface = sheet && skia.Surface.Make(sheet.width(), sheet.height());
  if (!surface) throw new Error(`The frames of ${id} cannot be read. Run \`npm run pictures\`.`);
  surface.getCanvas().clear(skia.Color(DARK.background));
  surface.getCanvas().drawImage(sheet, 0, 0);
  const onBlack = surface.makeImageSnapshot();
  const jpeg = onBlack.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
  [onBlack, surface, sheet].forEach((held) => held.dispose());
  return jpeg;
}

function writeTarget(skia: SkiaApi): void {
  for (const [path, text] of Object.entries(generatedSwift())) write(path, text);

  // Xcode copies these to the top of the app's bundle.
  rmSync(join(TARGET, 'Bundled'), { recursive: true, force: true });
  write('Bundled/core.jsbundle', buildBundle());
  write('Bundled/watchFrames.json', JSON.stringify(FRAMES));
  for (const id of Object.keys(FRAMES)) write(`Bundled/${id}.jpg`, sheetAsJpeg(skia, id));
  for (const [language, { ios }] of Object.entries(permissionTexts)) {
    const lines = Object.entries(ios).map(([key, text]) => `${key} = ${JSON.stringify(text)};`);
    write(`Bundled/${language}.lproj/InfoPlist.strings`, lines.join('\n'));
  }
}

void loadNodeSkia().then(writeTarget);
