import { offset } from '../axes';
import type { Leg } from '../body/leg';
import { ANKLE_HEIGHT, BALL } from '../body/proportions';
import { along, dot } from '../vector';

import { type Disc, discsOn } from './camera';
import { hull, type Outline, tube } from './outline';
import { shaded, type Shape } from './shape';
import { jointDisc, type View } from './view';

const KNEE = 5.3;

export function thighOutline(view: View, { limb }: Leg): Outline {
  const { camera, grow } = view;
  const at = (length: number, radius: number): Disc =>
    camera.disc(along(limb.root, limb.upper, length), radius + grow);
  return tube([at(0, 8.7), at(13, 8.4), at(29, 6.7), jointDisc(view, limb, KNEE)], 'joined');
}

function footOutlines({ camera, grow }: View, { limb, foot, toes, outward }: Leg): Outline[] {
  const sole = BALL.radius - ANKLE_HEIGHT;
  const onFoot = discsOn(camera, { at: limb.end, axes: foot }, grow / 2);
  const onToes = discsOn(camera, { at: offset(limb.end, foot, BALL.ahead, sole, 0), axes: toes }, grow / 2);
  const ankle = onFoot(0, 0.4, 0, 2.9);
  const instep = onFoot(3.4, -2.8, 0, 3.3);
  const innerBall = onToes(0, 0, -1.7 * outward, BALL.radius);
  const outerBall = onToes(-1.2, -0.4, 2.3 * outward, 1.8);
  return [
    hull([ankle, onFoot(-1.6, -3.8, 0, 3.2), instep]),
    hull([onFoot(1.2, -1, 0, 3), instep, innerBall, outerBall]),
    hull([
      innerBall,
      outerBall,
      onToes(4.3, -0.65, -1.9 * outward, 1.55),
      onToes(2.6, -0.9, 1.8 * outward, 1.3),
    ]),
  ];
}

export function legShapes(view: View, leg: Leg, thigh: Outline, far: boolean): Shape[] {
  const { joint, upper, lower, lowerOutside } = leg.limb;
  const onShin = (length: number, forward: number, radius: number): Disc =>
    view.camera.disc(along(along(joint, lower, length), lowerOutside, forward), radius + view.grow);
  const knee = jointDisc(view, leg.limb, KNEE);
  const calf = [knee, onShin(12, -0.7, 5.6), onShin(23, -0.2, 4.2), onShin(31, 0, 3.4)];
  const ankle = tube([onShin(29, 0, 3.2), onShin(38, 0, 2.75)]);
  const leggings = far ? 'farLeggings' : 'leggings';
  const folded = dot(upper, lower) < -0.4;
  return [
    ...shaded(far ? 'farSkin' : 'skin', [ankle, ...footOutlines(view, leg)]),
    ...shaded(leggings, [thigh, tube(calf, 'round', 'cut')]),
    // Drawn again, the calf shows its crease against the thigh.
    ...(folded ? shaded(leggings, [tube(calf, 'joined', 'cut')]) : []),
  ];
}
