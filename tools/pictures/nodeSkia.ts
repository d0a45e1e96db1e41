import { readFileSync } from 'node:fs';

import type { SkCanvas, SkSize } from '@shopify/react-native-skia';
import { getSkiaExports, ImageFormat } from '@shopify/react-native-skia/lib/commonjs/headless';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb';

import type { SkiaApi } from '@/figure/skiaApi';

export type Picture = SkSize & { draw: (skia: SkiaApi, canvas: SkCanvas) => void };
export type Label = { text: string; x: number; y: number };

const WEBP_QUALITY = 75;

export async function loadNodeSkia(): Promise<SkiaApi> {
  await LoadSkiaWeb();
  // The package declares the same types once for each of its builds.
  return getSkiaExports().Skia as unknown as SkiaApi;
}

/** The picture as a WebP or a PNG, whichever the file's name asks for. */
export function encode(skia: SkiaApi, file: string, { width, height, draw }: Picture): Uint8Array {
  const surface = skia.Surface.Make(width, height)!;
  draw(skia, surface.getCanvas());
  const image = surface.makeImageSnapshot();
  const bytes = file.endsWith('.webp')
    ? image.encodeToBytes(ImageFormat.WEBP, WEBP_QUALITY)
    : image.encodeToBytes();
  image.dispose();
  surface.dispose();
  return bytes;
}

export function drawLabels(skia: SkiaApi, canvas: SkCanvas, labels: Label[]): void {
  const data = skia.Data.fromBytes(readFileSync('assets/fonts/Inter-SemiBold.ttf'));
  const font = skia.Font(skia.Typeface.MakeFreeTypeFaceFromData(data)!, 15);
  const paint = skia.Paint();
  paint.setColor(skia.Color('white'));
  for (const { text, x, y } of labels) {
    const width = font.getGlyphWidths(font.getGlyphIDs(text)).reduce((sum, glyph) => sum + glyph, 0);
    canvas.drawText(text, x - width / 2, y, paint, font);
  }
  paint.dispose();
  font.dispose();
}
