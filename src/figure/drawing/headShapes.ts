import type { Placed } from '../body/trunk';
import { dot, ramp, type Vec } from '../vector';
import { discsOn } from './camera';
import { type Expression, faceShapes } from './faceShapes';
import { backHairShapes, frontHairShapes, lockShape } from './hairShapes';
import { hull, type Outline, tube } from './outline';
import { flat, shaded, type Shape } from './shape';
import type { View } from './view';

export function headShapes(view: View, head: Placed, expression: Expression, sway: Vec): Shape[] {
  const at = discsOn(view.camera, head);
  const ear = (side: number): Outline => tube([at(0.2, -1.9, 10.2 * side, 1.95), at(0.8, -3.7, 9.7 * side, 1.4)]);
  const face = hull([at(0, 0, 0, 10.3), at(2.1, -3.6, 1.9, 7.6), at(2.1, -3.6, -1.9, 7.6), at(4.6, -7.7, 0, 4.6)]);
  const nose = tube([at(9, -1.6, 0, 1.1), at(10.5, -3.7, 0, 1.15)]);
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
    if (earShown > 0) shapes.push(...shaded('skin', [ear(side)]).map((shape) => ({ ...shape, opacity: earShown })));
    if (lockShown > 0 && !view.small) shapes.push(lockShape(view, head, side, sway, lockShown));
  }
  return shapes;
}
