import type { Vec } from '../vector';

import type { Animation, Key, Pose } from './animation';
import { type Part, PARTS } from './poseValues';

export type Fields = Record<string, number | Vec>;
/** What one part of her must be at one time. */
export type Stop = { time: number; fields: Fields };

const OPPOSITE: Record<Part, Part> = {
  trunk: 'trunk',
  leftArm: 'rightArm',
  rightArm: 'leftArm',
  leftLeg: 'rightLeg',
  rightLeg: 'leftLeg',
};

function fieldsOf(part: Part, key: Pose & Partial<Key>): Fields[] {
  const { at, hold, via, arms, leftArm, rightArm, legs, leftLeg, rightLeg, ...trunk } = key;
  if (part === 'trunk') return [trunk];
  return [(part.endsWith('Arm') ? arms : legs) ?? {}, key[part] ?? {}];
}

/** Naming one of a set of alternatives drops the others. */
function withPose(part: Part, inherited: Fields, pose: Pose): Fields {
  const fields = { ...inherited };
  for (const changes of fieldsOf(part, pose)) {
    for (const choices of PARTS[part].choices) {
      const names = Object.keys(choices);
      const chosen = names.filter((name) => name in changes);
      if (chosen.length > 1) throw new Error(`A key gives ${part} both ${chosen.join(' and ')}`);
      if (chosen.length === 0) continue;
      for (const name of names) {
        delete fields[name];
        fields[`${name}Share`] = name in changes ? 1 : 0;
      }
    }
    Object.assign(fields, changes);
  }
  return fields;
}

function keyedStops({ start, keys }: Animation, part: Part): Stop[] {
  const rest: Pose = part === 'trunk' ? PARTS.trunk.rest : { [part]: PARTS[part].rest };
  let fields = [rest, ...start].reduce<Fields>((inherited, pose) => withPose(part, inherited, pose), {});
  const stops = [{ time: 0, fields }];
  for (const key of keys) {
    if (key.at <= stops.at(-1)!.time) throw new Error(`The key at ${key.at} s is not after the one before`);
    if (!key.via) fields = withPose(part, fields, key);
    stops.push({ time: key.at, fields: key.via ? withPose(part, {}, key) : fields });
    if (key.hold) stops.push({ ...stops.at(-1)!, time: key.at + key.hold });
  }
  return stops;
}

/** Limbs measure outwards, so only the trunk's values change sign on her other side. */
function mirrored(name: string, value: number | Vec): number | Vec {
  if (typeof value === 'number') return ['turn', 'tilt', 'roll'].includes(name) ? -value : value;
  if (['spine', 'head'].includes(name)) return [value[0], -value[1], -value[2]];
  return ['stand', 'pelvis', 'shoulders'].includes(name) ? [value[0], value[1], -value[2]] : value;
}

/** One part's stops through a whole loop, with inheritance, holds and the other side written out. */
export function stopsOf(animation: Animation, part: Part): Stop[] {
  const stops = keyedStops(animation, part);
  if (animation.loop === 'hold') return stops;
  const end = animation.alternate ? animation.loop / 2 : animation.loop;
  if (stops.at(-1)!.time >= end) throw new Error(`The keys must end before ${end} s`);
  if (!animation.alternate) return stops;
  const otherSide = keyedStops(animation, OPPOSITE[part]).map(({ time, fields }) => ({
    time: time + end,
    fields: Object.fromEntries(Object.entries(fields).map(([name, value]) => [name, mirrored(name, value)])),
  }));
  return [...stops, ...otherSide];
}
