import type { Placed } from '../body/trunk';
import { along, carried, clamp, DEGREE, dot, ramp, swung, unit, type Vec } from '../vector';

import { discsOn } from './camera';
import { type Expression, faceShapes } from './faceShapes';
import { backHairShapes, frontHairShapes, lockShape } from './hairShapes';
import { hull, type Outline, tube } from './outline';
import { flat, shaded, type Shape } from './shape';
import type { View } from './view';

const PROFILE = 70;

/** As an illustrator would, turns her head a little so that the viewer gets her face and not her crown. */
function presented({ at, axes }: Placed, near: Vec): Placed {
  const facing = Math.atan2(dot(near, axes.left), dot(near, axes.front)) / DEGREE;
  const away = Math.abs(facing);
  const eased = away - 0.8 * (clamp(away, PROFILE, 110) - PROFILE) * (1 - ramp(away, 110, 180));
  const level = swung(axes.front, axes.left, Math.sign(facing) * eased);
  const from = unit(along(level, axes.up, 0.3 * dot(near, axes.up)));
  const turn = (axis: Vec): Vec => carried(axis, from, near);
  return { at, axes: { front: turn(axes.front), up: turn(axes.up), left: turn(axes.left) } };
}

export function headShapes(view: View, posed: Placed, expression: Expression, sway: Vec): Shape[] {
  const head = presented(posed, view.camera.near);
  const at = discsOn(view.camera, head);
  const ear = (side: number): Outline =>
    tube([at(1, -2, 10.3 * side, 1.95), at(1.5, -3.6, 9.8 * side, 1.45)]);
  const face = hull([at(0, 0, 0, 10.3), at(1.5, -3, 1, 8.7), at(1.5, -3, -1, 8.7), at(4.4, -7.5, 0, 4.9)]);
  const nose = tube([at(8.3, -2.4, 0, 2.5), at(10.9, -3.7, 0, 1.15)]);
  const shapes = [
    ...backHairShapes(view, head, sway),
    flat('skinRim', [ear(1), ear(-1)]),
    ...shaded('skin', [face, nose]),
    ...faceShapes(view, head, expression),
    ...frontHairShapes(view, head),
  ];
  for (const side of [1, -1]) {
    const facing = side * dot(view.camera.near, head.axes.left);
    const earShown = ramp(facing, -0.3, -0.12);
    const lockShown = ramp(facing, -0.55, -0.4);
    if (earShown > 0) shapes.push(...shaded('skin', [ear(side)], earShown));
    if (lockShown > 0 && !view.small) shapes.push(lockShape(view, head, side, sway, lockShown));
  }
  return shapes;
}
