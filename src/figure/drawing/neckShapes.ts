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
    return onBase(4.6 * cos + 1.9 * scoop, 3 - 6.2 * scoop, 6.5 * Math.sin(facing + turn), 0);
  };
  const onNeck = (turn: number, height: number): Disc => {
    const at = discsOn(camera, { at: mix(base.at, neckTop, height), axes: base.axes });
    return at(radius * Math.cos(facing + turn), 0, radius * Math.sin(facing + turn), 0);
  };
  const underJaw = (turn: number): Disc => onNeck(turn, 0.72 - 0.36 * Math.cos(facing + turn));
  const band = (lower: (turn: number) => Disc, top: number): Disc[] => {
    const corners = [lower(-QUARTER), onNeck(-QUARTER, top), onNeck(QUARTER, top), lower(QUARTER)];
    return [lower(QUARTER / 2), lower(0), lower(-QUARTER / 2), ...corners.flatMap((corner) => [corner, corner])];
  };

  const top = camera.disc(neckTop, radius);
  return [
    flat('skin', [loop(band(collar, 0.6)), tube([camera.disc(mix(base.at, neckTop, 0.6), radius), top])]),
    flat('skinRim', [loop(band(underJaw, 1.1)), tube([camera.disc(mix(neckTop, head.at, 0.2), radius), camera.disc(head.at, 5)])]),
  ];
}
