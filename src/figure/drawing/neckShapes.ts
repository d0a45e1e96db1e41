import type { Trunk } from '../body/trunk';
import { dot, mix } from '../vector';

import { type Disc, discsOn } from './camera';
import { loop, tube } from './outline';
import { flat, type Shape } from './shape';
import type { View } from './view';

const QUARTER = Math.PI / 2;

/** The neck and the scoop of her collar, with the shadow of her jaw. */
export function neckShapes({ camera, grow }: View, { spine, neckTop, head }: Trunk): Shape[] {
  const base = spine[spine.length - 1]!;
  const radius = 3.7 + grow / 2;
  const facing = Math.atan2(dot(camera.near, base.axes.left), dot(camera.near, base.axes.front));
  const onBase = discsOn(camera, base);
  const collar = (turn: number): Disc => {
    const cos = Math.cos(facing + turn);
    const scoop = ((1 + cos) / 2) ** 2;
    return onBase(4.2 * cos + 2.2 * scoop, 2.9 - 6.2 * scoop, 6 * Math.sin(facing + turn), 0);
  };
  const onNeck = (turn: number, height: number): Disc => {
    const at = discsOn(camera, { at: mix(base.at, neckTop, height), axes: base.axes });
    return at(radius * Math.cos(facing + turn), 0, radius * Math.sin(facing + turn), 0);
  };
  const underJaw = (turn: number): Disc => onNeck(turn, 0.84 - 0.4 * Math.cos(facing + turn));
  const band = (lower: (turn: number) => Disc, waist: number): Disc[] => {
    const side = (turn: number): Disc[] => [lower(turn), lower(turn), onNeck(turn, waist), onNeck(turn, 1.5)];
    return [lower(QUARTER / 2), lower(0), lower(-QUARTER / 2), ...side(-QUARTER), ...side(QUARTER).reverse()];
  };

  const underSkull = tube([camera.disc(mix(neckTop, head.at, 0.25), radius), camera.disc(head.at, 5)]);
  return [
    flat('skin', [loop(band(collar, 0.74))]),
    flat('skinRim', [loop(band(underJaw, 1.25)), underSkull]),
  ];
}
