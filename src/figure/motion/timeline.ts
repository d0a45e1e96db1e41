import { distance, type Vec } from '../vector';

import type { Animation } from './animation';
import { type Curve, monotoneCurve, repeated } from './curve';
import { type Part, PARTS, type PoseValues } from './poseValues';
import { type Fields, type Stop, stopsOf } from './stops';

export const BREATH_SECONDS = 4;

export type Timeline = {
  /** It plays to `end` once, and from then on repeats from `loopFrom`. */
  end: number;
  loopFrom: number;
  /** The times of its keys. */
  keyTimes: number[];
  /** The pose at a time between 0 and `end`. */
  poseAt: (time: number) => PoseValues;
};

type Track = { name: string; at: (time: number) => number | Vec };

function trackOf(name: string, stops: Stop[], period?: number): Track {
  const curve = (read: (value: unknown) => number): Curve =>
    monotoneCurve(
      stops.map(({ time, fields }) => ({ time, value: read(fields[name]) })),
      period,
    );
  if (typeof stops[0]!.fields[name] === 'number') return { name, at: curve(Number) };
  const x = curve((value) => (value as Vec)[0]);
  const y = curve((value) => (value as Vec)[1]);
  const z = curve((value) => (value as Vec)[2]);
  return { name, at: (time) => [x(time), y(time), z(time)] };
}

/** Lifts a hand or foot in an arc between two places on the floor, so that it never slides. */
function stepTrack(stops: Stop[], period?: number): Track {
  const placed = stops.filter(({ fields }) => 'floorShare' in fields);
  const steps = repeated(placed, period).flatMap((stop, index, all) => {
    const next = all[index + 1];
    const from = stop.fields.floor as Vec | undefined;
    const to = next?.fields.floor as Vec | undefined;
    if (!next || !from || !to || from[1] > 0 || to[1] > 0 || distance(from, to) === 0) return [];
    return { start: stop.time, end: next.time, height: Math.min(9, 2.5 + 0.1 * distance(from, to)) };
  });
  return {
    name: 'step',
    at: (time) => {
      const step = steps.find(({ start, end }) => start < time && time < end);
      return step ? step.height * Math.sin((Math.PI * (time - step.start)) / (step.end - step.start)) : 0;
    },
  };
}

function partSampler<P extends Part>(part: P, animation: Animation): (time: number) => PoseValues[P] {
  const period = animation.loop === 'hold' ? undefined : animation.loop;
  const stops = stopsOf(animation, part);
  const constants: Fields = Object.assign({}, ...PARTS[part].choices, ...stops.map(({ fields }) => fields));
  const tracks = [stepTrack(stops, period)];
  for (const name of Object.keys(constants)) {
    const naming = stops.filter(({ fields }) => name in fields);
    if (naming.some(({ fields }) => fields[name] !== constants[name]))
      tracks.push(trackOf(name, naming, period));
  }
  return (time) => {
    const values = { ...constants };
    for (const { name, at } of tracks) values[name] = at(time);
    return values as PoseValues[P];
  };
}

export function timelineOf(animation: Animation): Timeline {
  const trunk = partSampler('trunk', animation);
  const leftArm = partSampler('leftArm', animation);
  const rightArm = partSampler('rightArm', animation);
  const leftLeg = partSampler('leftLeg', animation);
  const rightLeg = partSampler('rightLeg', animation);
  const keyTimes = stopsOf(animation, 'trunk').map(({ time }) => time);
  const loopFrom = animation.loop === 'hold' ? keyTimes.at(-1)! : 0;
  return {
    end: animation.loop === 'hold' ? loopFrom + BREATH_SECONDS : animation.loop,
    loopFrom,
    keyTimes,
    poseAt: (time) => ({
      trunk: trunk(time),
      leftArm: leftArm(time),
      rightArm: rightArm(time),
      leftLeg: leftLeg(time),
      rightLeg: rightLeg(time),
    }),
  };
}

/** Where in the timeline she is after playing for so long. */
export function loopedTime({ end, loopFrom }: Timeline, played: number): number {
  return played <= end ? played : loopFrom + ((played - loopFrom) % (end - loopFrom));
}
