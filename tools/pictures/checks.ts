import { type Landmark, landmarksOf } from '@/figure/body/landmarks';
import type { Limb } from '@/figure/body/limb';
import { FOREARM, SHIN, SPINE_SEGMENT, THIGH, UPPER_ARM } from '@/figure/body/proportions';
import type { Skeleton } from '@/figure/body/skeleton';
import type { Clip } from '@/figure/clip';
import type { PoseValues } from '@/figure/motion/poseValues';
import { clamp, DEGREE, distance, dot, type Vec } from '@/figure/vector';

import { overhang } from './balance';
import { overlapsOf } from './overlaps';

/** Centimetres, or degrees for the joints. */
const LIMITS = {
  'bone length': 0.01,
  'out of reach': 0.5,
  slide: 0.5,
  'below floor': 0.5,
  // Flesh gives about this much where two parts rest on each other.
  overlap: 3,
  knee: 155,
  elbow: 150,
  hip: 135,
  wrist: 95,
  'ankle up': 40,
  'ankle down': 70,
  'off balance': 0,
  seam: 0.01,
};
const SAMPLES_A_SECOND = 60;
const TOUCHING = 0.5;
const AT_REST = 0.02;

type Check = keyof typeof LIMITS;
type Reading = [check: Check, part: string, value: number];
export type Finding = { check: Check; part: string; value: number; limit: number; time: number };

const angleBetween = (a: Vec, b: Vec): number => Math.acos(clamp(dot(a, b), -1, 1)) / DEGREE;

function limbReadings(part: string, limb: Limb, upper: number, lower: number): Reading[] {
  return [
    ['bone length', part, Math.abs(distance(limb.root, limb.joint) - upper)],
    ['bone length', part, Math.abs(distance(limb.joint, limb.end) - lower)],
  ];
}

/** Between two kinds of place a limb only follows a guide, which it need not reach. */
const isSettled = (values: object): boolean =>
  Object.entries(values).some(([name, share]) => name.endsWith('Share') && share > 0.99);

function jointReadings(skeleton: Skeleton, pose: PoseValues): Reading[] {
  const { spine, pelvis } = skeleton.trunk;
  const segments = spine
    .slice(1)
    .map(({ at }, index): Reading => [
      'bone length',
      'spine',
      Math.abs(distance(at, spine[index]!.at) - SPINE_SEGMENT),
    ]);
  const limbs = (['left', 'right'] as const).flatMap((side): Reading[] => {
    const { limb: leg, foot } = skeleton[`${side}Leg`];
    const { limb: arm, hand } = skeleton[`${side}Arm`];
    const pointed = 90 - angleBetween(foot.front, leg.lower);
    return [
      ...limbReadings(`${side} leg`, leg, THIGH, SHIN),
      ...limbReadings(`${side} arm`, arm, UPPER_ARM, FOREARM),
      ['out of reach', `${side} leg`, isSettled(pose[`${side}Leg`]) ? leg.shortfall : 0],
      ['out of reach', `${side} arm`, isSettled(pose[`${side}Arm`]) ? arm.shortfall : 0],
      ['knee', side, angleBetween(leg.upper, leg.lower)],
      ['elbow', side, angleBetween(arm.upper, arm.lower)],
      ['hip', side, 180 - angleBetween(leg.upper, pelvis.axes.up)],
      ['wrist', side, angleBetween(arm.lower, hand.front)],
      ['ankle up', side, -pointed],
      ['ankle down', side, pointed],
    ];
  });
  return [...segments, ...limbs];
}

const furthestMove = (from: Landmark[], to: Landmark[]): number =>
  Math.max(...from.map(({ at }, index) => distance(at, to[index]!.at)));

/** The worst reading of each check through the whole clip. */
export function checkClip({ timeline, skeletonAt }: Pick<Clip, 'timeline' | 'skeletonAt'>): Finding[] {
  const worst = new Map<Check, Finding>();
  const note = (time: number, [check, part, value]: Reading): void => {
    if (Number.isNaN(value)) throw new Error(`The ${part} has no position at ${time} s`);
    if (value > (worst.get(check)?.value ?? -Infinity))
      worst.set(check, { check, part, value, limit: LIMITS[check], time });
  };

  const count = Math.ceil(timeline.end * SAMPLES_A_SECOND);
  const landedAt = new Map<string, Vec>();
  let previous = landmarksOf(skeletonAt(0));
  for (let sample = 0; sample <= count; sample++) {
    // Dividing first makes the last sample the exact end, which must not wrap to the start.
    const time = (sample / count) * timeline.end;
    const skeleton = skeletonAt(time);
    const landmarks = landmarksOf(skeleton);
    for (const reading of jointReadings(skeleton, timeline.poseAt(time))) note(time, reading);
    for (const { parts, depth } of overlapsOf(skeleton)) note(time, ['overlap', parts, depth]);
    for (const { name, at, radius } of landmarks) {
      note(time, ['below floor', name, radius - at[1]]);
      if (at[1] - radius > TOUCHING) landedAt.delete(name);
      else if (!landedAt.has(name)) landedAt.set(name, at);
      const landed = landedAt.get(name) ?? at;
      note(time, ['slide', name, Math.hypot(at[0] - landed[0], at[2] - landed[2])]);
    }
    if (furthestMove(previous, landmarks) < AT_REST) note(time, ['off balance', 'body', overhang(landmarks)]);
    previous = landmarks;
  }
  note(timeline.end, ['seam', 'body', furthestMove(previous, landmarksOf(skeletonAt(timeline.loopFrom)))]);
  return [...worst.values()];
}

export const isFault = ({ value, limit }: Finding): boolean => value > limit;

export const describeFinding = ({ check, part, value, limit, time }: Finding): string =>
  `${check}: ${part} ${value.toFixed(2)} at ${time.toFixed(2)} s (limit ${limit})`;
