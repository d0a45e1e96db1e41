import { along, clamp, distance, minus, scaled, squaredTo, swung, unit, type Vec } from '../vector';

/** Where a limb should end, and which way its middle joint should point. */
type Reach = { end: Vec; pole: Vec };

export type Limb = {
  root: Vec;
  joint: Vec;
  end: Vec;
  /** Along each bone, and square to it on the outside of the bend. */
  upper: Vec;
  upperOutside: Vec;
  lower: Vec;
  lowerOutside: Vec;
  /** By how much the limb is too short for its target. */
  shortfall: number;
};

type Bones = { upper: number; lower: number };

/** Lifts a hand or foot clear as it joins or leaves the floor, so that it lands from above. */
export const clearOfFloor = (end: Vec, onFloor: number): Vec =>
  along(end, [0, 7, 0], Math.sqrt(Math.max(0, onFloor * (1 - onFloor))));

export function aimedReach(root: Vec, bones: Bones, direction: Vec, outside: Vec, bend: number): Reach {
  return {
    end: along(along(root, direction, bones.upper), swung(direction, outside, -bend), bones.lower),
    pole: swung(outside, direction, bend / 2),
  };
}

/** Two-bone inverse kinematics. The bones never stretch. */
export function solveLimb(root: Vec, bones: Bones, reach: Reach): Limb {
  const wanted = distance(root, reach.end);
  const span = clamp(wanted, bones.upper - bones.lower + 1, bones.upper + bones.lower);
  const line = unit(minus(reach.end, root));
  const pole = squaredTo(reach.pole, line);
  const ahead = (bones.upper * bones.upper - bones.lower * bones.lower + span * span) / (2 * span);
  const aside = Math.sqrt(Math.max(0, bones.upper * bones.upper - ahead * ahead));
  const joint = along(along(root, line, ahead), pole, aside);
  const end = along(root, line, span);
  return {
    root,
    joint,
    end,
    upper: scaled(minus(joint, root), 1 / bones.upper),
    upperOutside: along(scaled(pole, ahead / bones.upper), line, -aside / bones.upper),
    lower: scaled(minus(end, joint), 1 / bones.lower),
    lowerOutside: along(scaled(pole, (span - ahead) / bones.lower), line, aside / bones.lower),
    shortfall: Math.max(0, wanted - span),
  };
}
