import type { SkCanvas, TileMode } from '@shopify/react-native-skia';

import type { SkiaApi } from '../skiaApi';
import { clamp } from '../vector';

import { type Box, MAT_THICKNESS, slantOf } from './framing';
import type { Shadow } from './scene';

const CLAMP: TileMode.Clamp = 0;
const SHADOW = ['#0000003D', '#00000024', '#00000000'];
const EDGE_BRIGHTNESS = 0.72;

/** A trapezoid with round corners. */
function matOutline(mat: Box): string {
  const { left, top, right, bottom } = mat;
  const inset = slantOf(mat) * (bottom - top);
  const round = Math.min(3, (bottom - top) / 2);
  const lean = slantOf(mat) * round;
  return [
    `M${left + inset + round} ${top}H${right - inset - round}q${round} 0 ${round + lean} ${round}`,
    `L${right - lean} ${bottom - round}q${lean} ${round} ${lean - round} ${round}`,
    `H${left + round}q${-round} 0 ${lean - round} ${-round}`,
    `L${left + inset - lean} ${top + round}q${lean} ${-round} ${round + lean} ${-round}Z`,
  ].join('');
}

export function paintGround(
  skia: SkiaApi,
  canvas: SkCanvas,
  mat: Box,
  color: string,
  shadows: Shadow[],
): void {
  const paint = skia.Paint();
  const face = skia.Color(color);
  const path = skia.Path.MakeFromSVGString(matOutline(mat))!;
  paint.setColor(face.map((channel, index) => (index < 3 ? channel * EDGE_BRIGHTNESS : channel)));
  canvas.translate(0, MAT_THICKNESS);
  canvas.drawPath(path, paint);
  canvas.translate(0, -MAT_THICKNESS);
  paint.setColor(face);
  canvas.drawPath(path, paint);
  path.dispose();

  const colors = SHADOW.map((stop) => skia.Color(stop));
  const shader = skia.Shader.MakeRadialGradient({ x: 0, y: 0 }, 1, colors, null, CLAMP);
  paint.setShader(shader);
  for (const { x, y, r, opacity } of shadows) {
    paint.setAlphaf(opacity);
    canvas.save();
    canvas.translate(x, y);
    // A shadow keeps to the mat.
    const room = Math.min(x - mat.left, mat.right - x) - slantOf(mat) * (mat.bottom - y);
    canvas.scale(clamp(room, 0, r), 2 + r / 8);
    canvas.drawCircle(0, 0, 1, paint);
    canvas.restore();
  }
  shader.dispose();
  paint.dispose();
}
