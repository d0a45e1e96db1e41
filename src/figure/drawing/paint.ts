import type { PaintStyle, SkCanvas, SkPaint, SkSize, StrokeCap } from '@shopify/react-native-skia';

import type { SkiaApi } from '../skiaApi';

import type { Framing } from './framing';
import { paintGround } from './paintGround';
import type { Palette } from './palette';
import type { Scene } from './scene';
import type { Shape } from './shape';

// Importing the enums themselves would load Skia before a browser is ready for it.
const STROKE: PaintStyle.Stroke = 1;
const ROUND: StrokeCap.Round = 1;

export type Staging = {
  framing: Framing;
  size: SkSize;
  palette: Palette;
  matColor: string;
  mirrored?: boolean;
};

export function roundPen(skia: SkiaApi): SkPaint {
  const pen = skia.Paint();
  pen.setStyle(STROKE);
  pen.setStrokeCap(ROUND);
  return pen;
}

function paintShapes(skia: SkiaApi, canvas: SkCanvas, shapes: Shape[], palette: Palette): void {
  const brush = skia.Paint();
  const pen = roundPen(skia);
  for (const { tone, path: commands, opacity, width } of shapes) {
    const paint = width ? pen : brush;
    paint.setColor(skia.Color(palette[tone]));
    if (opacity !== undefined) paint.setAlphaf(opacity);
    if (width) paint.setStrokeWidth(width);
    const path = skia.Path.MakeFromCmds(commands)!;
    canvas.drawPath(path, paint);
    path.dispose();
  }
  brush.dispose();
  pen.dispose();
}

/** Paints her as large as fits, centred, with the mat on the bottom edge. */
export function paintScene(skia: SkiaApi, canvas: SkCanvas, scene: Scene, staging: Staging): void {
  const { framing, size, palette, matColor, mirrored } = staging;
  const { left, top, right, bottom } = framing.bounds;
  const scale = Math.min(size.width / (right - left), size.height / (bottom - top));
  canvas.save();
  canvas.translate(size.width / 2, size.height);
  canvas.scale(mirrored ? -scale : scale, scale);
  canvas.translate(-(left + right) / 2, -bottom);
  paintGround(skia, canvas, framing.mat, matColor, scene.shadows);
  paintShapes(skia, canvas, scene.shapes, palette);
  canvas.restore();
}
