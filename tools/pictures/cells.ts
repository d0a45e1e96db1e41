import type { SkSize } from '@shopify/react-native-skia';
import { ClipOp } from '@shopify/react-native-skia/lib/commonjs/headless';

import type { Framing } from '@/figure/drawing/framing';
import { paintScene, type Staging } from '@/figure/drawing/paint';
import type { Scene } from '@/figure/drawing/scene';

import { drawLabels, type Label, type Picture } from './nodeSkia';

type Cell = { x: number; y: number; scene: Scene; staging: Staging };
/** A picture as plain data, so that it can be fingerprinted without being drawn. */
export type Layout = SkSize & { cells: Cell[]; background?: string; labels?: Label[] };

export const aspectOf = ({ bounds }: Framing): number =>
  (bounds.right - bounds.left) / (bounds.bottom - bounds.top);

export function pictureOf({ width, height, cells, background, labels }: Layout): Picture {
  return {
    width,
    height,
    draw: (skia, canvas) => {
      if (background) canvas.clear(skia.Color(background));
      for (const { x, y, scene, staging } of cells) {
        canvas.save();
        canvas.translate(x, y);
        canvas.clipRect({ x: 0, y: 0, ...staging.size }, ClipOp.Intersect, false);
        paintScene(skia, canvas, scene, staging);
        canvas.restore();
      }
      if (labels) drawLabels(skia, canvas, labels);
    },
  };
}
