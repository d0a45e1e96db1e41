import { offset } from './axes';
import type { Placed } from './body/trunk';
import type { ArmValues, PoseValues } from './motion/poseValues';
import { BREATH_SECONDS } from './motion/timeline';
import { along, dot, minus, scaled, type Vec } from './vector';

export const HAIR_LAG_SECONDS = 0.09;
const MAX_SWAY = 2.4;
const BLINK = { every: 3.7, at: 1.9, seconds: 0.2 };

/** 0 with empty lungs, 1 with full ones. */
export const breathAt = (played: number): number =>
  (1 - Math.cos((2 * Math.PI * played) / BREATH_SECONDS)) / 2;

export const eyesOpenAt = (played: number): number =>
  Math.min(1, (2 * Math.abs((played % BLINK.every) - BLINK.at)) / BLINK.seconds);

/** A breath lifts her chin, and any shoulder that carries no weight. */
export function breathing(pose: PoseValues, breath: number): PoseValues {
  const lifted = (arm: ArmValues): ArmValues => ({
    ...arm,
    shrug: along(arm.shrug, [0, 0.8, 0], breath * (1 - arm.floorShare - arm.elbowShare - arm.pinShare)),
  });
  return {
    ...pose,
    trunk: { ...pose.trunk, head: along(pose.trunk.head, [-2, 0, 0], breath) },
    leftArm: lifted(pose.leftArm),
    rightArm: lifted(pose.rightArm),
  };
}

/** Loose hair trails towards where the crown of her head was a moment ago. */
export function hairSway(head: Placed, earlier: Placed): Vec {
  const crown = ({ at, axes }: Placed): Vec => offset(at, axes, -5, 15, 0);
  const trail = minus(crown(earlier), crown(head));
  const give = along(trail, head.axes.up, -0.6 * dot(trail, head.axes.up));
  return scaled(give, MAX_SWAY / (Math.sqrt(dot(trail, trail)) + 3));
}
