import type { SkSize } from '@shopify/react-native-skia';

import type { Framing } from '@/figure/drawing/framing';
import { paintScene, type Staging } from '@/figure/drawing/paint';
import type { Scene } from '@/figure/drawing/scene';

import { drawAt, drawLabels, type Label, type Picture } from './nodeSkia';

export type Cell = { x: number; y: number; scene: Scene; staging: Staging };
/** A picture as plain data, so that it can be fingerprinted without being drawn. */
export type Layout = SkSize & { cells: Cell[]; background?: string; labels?: Label[] };

export const aspectOf = ({ bounds }: Framing): number => (bounds.right - bounds.left) / (bounds.bottom - bounds.top);

export function pictureOf({ width, height, cells, background, labels }: Layout): Picture {
  return {
    width,
    height,
    draw: (skia, canvas) => {
      if (background) canvas.clear(skia.Color(background));
      for (const { x, y, scene, staging } of cells) drawAt(canvas, x, y, () => paintScene(skia, canvas, scene, staging));
      if (labels) drawLabels(skia, canvas, labels);
    },
  };
}
