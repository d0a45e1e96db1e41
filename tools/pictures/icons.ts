import {
  PaintStyle,
  StrokeCap,
  StrokeJoin,
  TileMode,
} from '@shopify/react-native-skia/lib/commonjs/headless';

import type { Picture } from './nodeSkia';

type Mark = { path: string; color: string; width?: number };
export type Icon = {
  size: number;
  marks: Mark[];
  scale: number;
  tile?: { colors: string[]; radius: number };
};

const GRID = 1024;
const WHITE = '#FFFFFF';
const TEAL = ['#1E8F7F', '#167266', '#126155'];

const disc = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`;

type Point = [x: number, y: number, radius: number];

/** A brush stroke whose place and thickness follow one Bezier curve. */
function stroke(...controls: Point[]): string {
  const at = (points: Point[], t: number): Point => {
    const blended = points
      .slice(1)
      .map((to, index) => to.map((value, axis) => value * t + points[index]![axis]! * (1 - t)));
    return blended.length > 0 ? at(blended as Point[], t) : points[0]!;
  };
  return Array.from({ length: 301 }, (_, step) => disc(...at(controls, step / 300))).join('');
}

/** She reaches up from a lunge, on a mat that is still unrolling. */
const MARKS: Mark[] = [
  {
    path: 'M172 818H780a88 88 0 0 0 0 -176a59 59 0 0 0 0 118a30 30 0 0 0 0 -60',
    color: '#FFC24B',
    width: 38,
  },
  { path: disc(574, 226, 32), color: WHITE },
  { path: disc(582, 318, 70), color: WHITE },
  { path: stroke([372, 190, 24], [400, 330, 32], [490, 380, 44], [496, 490, 54]), color: WHITE },
  { path: stroke([496, 490, 54], [502, 620, 64], [380, 710, 40], [198, 756, 24]), color: WHITE },
  { path: stroke([464, 596, 53], [626, 618, 38]), color: WHITE },
  { path: stroke([626, 618, 38], [622, 680, 34], [620, 756, 24]), color: WHITE },
];
// Android crops an adaptive icon to a circle of 61% of its width.
const ADAPTIVE = 0.64;

export const ICONS: Record<string, Icon> = {
  'assets/icons/icon.png': { size: GRID, marks: MARKS, scale: 1, tile: { colors: TEAL, radius: 0 } },
  'assets/icons/adaptive-foreground.png': { size: GRID, marks: MARKS, scale: ADAPTIVE },
  'assets/icons/adaptive-monochrome.png': {
    size: GRID,
    marks: MARKS.map((mark) => ({ ...mark, color: WHITE })),
    scale: ADAPTIVE,
  },
  'assets/icons/splash.png': {
    size: GRID,
    marks: MARKS,
    scale: 0.86,
    tile: { colors: TEAL, radius: GRID / 2 },
  },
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
        const shader = skia.Shader.MakeLinearGradient(
          { x: 0, y: 0 },
          { x: 0, y: GRID },
          colors,
          null,
          TileMode.Clamp,
        );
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
