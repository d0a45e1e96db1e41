import type { Arm } from '../body/arm';
import { along, dot, minus } from '../vector';

import { type Disc, discsOn } from './camera';
import { hull, type Outline, tube } from './outline';
import { shaded, type Shape } from './shape';
import { jointDisc, type View } from './view';

// From the index finger to the little one: its knuckle along and across the palm, its length and its splay.
const FINGERS = [
  { ahead: 7.6, across: 2.25, length: 6.2, splay: 0.26 },
  { ahead: 8, across: 0.75, length: 6.7, splay: 0.03 },
  { ahead: 7.7, across: -0.75, length: 6.3, splay: -0.2 },
  { ahead: 7, across: -2.2, length: 5.2, splay: -0.48 },
];

function handOutlines({ camera, grow }: View, { limb, hand, curl, spread, flat }: Arm): Outline[] {
  const at = discsOn(camera, { at: limb.end, axes: hand }, grow / 2);
  const knuckles = -1.3 * flat;
  const bend = 2.2 * curl;
  const fingers = FINGERS.map(({ ahead, across, length, splay }) => {
    const reach = length * (1 - 0.5 * curl);
    const tipAcross = across * 0.84 + reach * splay * spread * 1.2;
    return tube([
      at(ahead, knuckles, across, 1.2 + 0.3 * curl),
      at(ahead + reach * Math.cos(bend), -2 * flat - reach * Math.sin(bend), tipAcross, 0.98 + 0.6 * curl),
    ]);
  });
  const thumbTip = at(7.6 - 1.2 * spread, -1.8 - 2 * curl, 4.1 + 2.9 * spread - 2.6 * curl, 1.1);
  return [
    hull([at(0, 0, 0, 2.3), at(6.6, knuckles, 1.9, 1.75), at(6, knuckles, -1.85, 1.75)]),
    tube([at(2.6, -0.8, 1.3 - 0.5 * curl, 1.9), thumbTip]),
    ...fingers,
  ];
}

export function sleeveOutline({ camera, grow }: View, { limb }: Arm): Outline {
  const at = (length: number, radius: number): Disc =>
    camera.disc(along(limb.root, limb.upper, length), radius + grow);
  return tube([at(0.3, 4.65), at(5.5, 5), at(12.5, 4.6)], 'joined', 'cut');
}

function forearmDiscs(view: View, { limb }: Arm): [elbow: Disc, middle: Disc, wrist: Disc] {
  const { camera, grow } = view;
  return [
    jointDisc(view, limb, 3.5),
    camera.disc(along(limb.joint, limb.lower, 8), 3.65 + grow),
    camera.disc(limb.end, 2.25 + grow),
  ];
}

/** The forearm and hand alone, to lie over an arm that is already drawn. */
export function forearmShapes(view: View, arm: Arm, far: boolean): Shape[] {
  return shaded(far ? 'farSkin' : 'skin', [
    tube(forearmDiscs(view, arm), 'joined'),
    ...handOutlines(view, arm),
  ]);
}

export function armShapes(view: View, arm: Arm, sleeve: Outline, far: boolean): Shape[] {
  const { camera, grow } = view;
  const { root, end, upper, lower } = arm.limb;
  const forearm = forearmDiscs(view, arm);
  const upperArm = tube([camera.disc(along(root, upper, 10), 4.25 + grow), forearm[0]]);
  const skin = far ? 'farSkin' : 'skin';
  const clothing = shaded(far ? 'farTop' : 'top', [sleeve]);
  const foldsOverSleeve = dot(upper, lower) < 0.3 && dot(minus(end, root), camera.near) > 8;
  return foldsOverSleeve
    ? [...shaded(skin, [upperArm, tube(forearm)]), ...clothing, ...forearmShapes(view, arm, far)]
    : [...shaded(skin, [upperArm, tube(forearm), ...handOutlines(view, arm)]), ...clothing];
}
