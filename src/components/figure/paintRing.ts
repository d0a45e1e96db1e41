import type { SkCanvas } from '@shopify/react-native-skia';

import { roundPen } from '@/figure/drawing/paint';
import type { SkiaApi } from '@/figure/skiaApi';

const TOP = -90;

export type RingLook = {
  size: number;
  stroke: number;
  seconds: number;
  dashed: boolean;
  color: string;
  trackColor: string;
};

/** Paints the time left, clockwise from 12 o'clock. */
export function paintRing(skia: SkiaApi, canvas: SkCanvas, look: RingLook, secondsLeft: number): void {
  const { size, stroke, seconds, dashed } = look;
  const diameter = size - stroke;
  const oval = { x: stroke / 2, y: stroke / 2, width: diameter, height: diameter };
  const degreesPerPoint = 360 / (Math.PI * diameter);
  const slot = 360 / seconds;
  // Many dashes get thinner, so that their round caps never touch.
  const width = dashed ? Math.min(stroke, (0.6 * slot) / degreesPerPoint) : stroke;
  const gap = 1.6 * width * degreesPerPoint;

  const paint = roundPen(skia);
  paint.setStrokeWidth(width);
  const sweep = (color: string, span: number): void => {
    paint.setColor(skia.Color(color));
    if (!dashed) return canvas.drawArc(oval, TOP, span * slot, false, paint);
    for (let second = 0; second < span; second++) {
      paint.setAlphaf(Math.min(1, 2 * (span - second)));
      canvas.drawArc(oval, TOP + second * slot + gap / 2, slot - gap, false, paint);
    }
  };
  sweep(look.trackColor, seconds);
  sweep(look.color, secondsLeft);
  paint.dispose();
}
