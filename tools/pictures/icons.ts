import { PaintStyle, StrokeCap, StrokeJoin, TileMode } from '@shopify/react-native-skia/lib/commonjs/headless';

import type { Picture } from './nodeSkia';

type Mark = { path: string; color: string; width?: number };
export type Icon = { size: number; marks: Mark[]; scale: number; tile?: { colors: string[]; radius: number } };

const GRID = 1024;
const WHITE = '#FFFFFF';
const TEAL = ['#1E8F7F', '#167266', '#126155'];

const disc = (x: number, y: number, r: number): string => `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`;

/** She sits cross-legged on her one mat, with both arms in the air. */
const MARKS: Mark[] = [
  { path: 'M226 818H798', color: '#FFC24B', width: 56 },
  { path: disc(512, 206, 37), color: WHITE },
  { path: disc(512, 318, 84), color: WHITE },
  { path: 'M280 262C300 396 396 466 512 466S724 396 744 262', color: WHITE, width: 70 },
  { path: 'M410 474Q464 516 452 590Q446 630 420 664H604Q578 630 572 590Q560 516 614 474Z', color: WHITE },
  {
    path: 'M440 626L326 664C268 684 278 762 340 762C410 762 460 752 512 738C564 752 614 762 684 762C746 762 756 684 698 664L584 626Z',
    color: WHITE,
  },
];
// Android crops an adaptive icon to a circle of 61% of its width.
const ADAPTIVE = 0.64;

export const ICONS: Record<string, Icon> = {
  'assets/icons/icon.png': { size: GRID, marks: MARKS, scale: 1, tile: { colors: TEAL, radius: 0 } },
  'assets/icons/adaptive-foreground.png': { size: GRID, marks: MARKS, scale: ADAPTIVE },
  'assets/icons/adaptive-monochrome.png': { size: GRID, marks: MARKS.map((mark) => ({ ...mark, color: WHITE })), scale: ADAPTIVE },
  'assets/icons/splash.png': { size: GRID, marks: MARKS, scale: 0.86, tile: { colors: TEAL, radius: GRID / 2 } },
  'assets/icons/favicon.png': { size: 96, marks: MARKS, scale: 1.12, tile: { colors: TEAL, radius: 230 } },
};

export function iconPicture({ size, marks, scale, tile }: Icon): Picture {
  return {
    width: size,
    height: size,
    draw: (skia, canvas) => {
      const paint = skia.Paint();
      canvas.scale(size / GRID, size / GRID);
      if (tile) {
        const colors = tile.colors.map((color) => skia.Color(color));
        const shader = skia.Shader.MakeLinearGradient({ x: 0, y: 0 }, { x: 0, y: GRID }, colors, null, TileMode.Clamp);
        paint.setShader(shader);
        canvas.drawRRect(skia.RRectXY(skia.XYWHRect(0, 0, GRID, GRID), tile.radius, tile.radius), paint);
        paint.setShader(null);
        shader.dispose();
      }
      canvas.translate((GRID * (1 - scale)) / 2, (GRID * (1 - scale)) / 2);
      canvas.scale(scale, scale);
      paint.setStrokeCap(StrokeCap.Round);
      paint.setStrokeJoin(StrokeJoin.Round);
      for (const mark of marks) {
        const path = skia.Path.MakeFromSVGString(mark.path)!;
        paint.setColor(skia.Color(mark.color));
        paint.setStyle(mark.width ? PaintStyle.Stroke : PaintStyle.Fill);
        paint.setStrokeWidth(mark.width ?? 0);
        canvas.drawPath(path, paint);
        path.dispose();
      }
      paint.dispose();
    },
  };
}
