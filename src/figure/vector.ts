/** Centimetres: forward, up, and to her left. */
export type Vec = readonly [number, number, number];

export const DEGREE = Math.PI / 180;
export const ZERO: Vec = [0, 0, 0];

export const clamp = (value: number, low: number, high: number): number =>
  value < low ? low : value > high ? high : value;

/** 0 before `from`, 1 after `to`, and eased in between. */
export function ramp(value: number, from: number, to: number): number {
  const share = clamp((value - from) / (to - from), 0, 1);
  return share * share * (3 - 2 * share);
}

export const minus = (a: Vec, b: Vec): Vec => [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
export const scaled = (a: Vec, factor: number): Vec => [a[0] * factor, a[1] * factor, a[2] * factor];
export const dot = (a: Vec, b: Vec): number => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
export const distance = (a: Vec, b: Vec): number => Math.hypot(a[0] - b[0], a[1] - b[1], a[2] - b[2]);
export const unit = (a: Vec): Vec => scaled(a, 1 / (Math.sqrt(dot(a, a)) || 1));

export const along = (from: Vec, direction: Vec, length: number): Vec => [
  from[0] + direction[0] * length,
  from[1] + direction[1] * length,
  from[2] + direction[2] * length,
];

const weighted = (a: Vec, ofA: number, b: Vec, ofB: number): Vec => [
  a[0] * ofA + b[0] * ofB,
  a[1] * ofA + b[1] * ofB,
  a[2] * ofA + b[2] * ofB,
];

export const mix = (a: Vec, b: Vec, share: number): Vec => weighted(a, 1 - share, b, share);

/** Turns a direction towards another that is square to it. */
export const swung = (from: Vec, towards: Vec, degrees: number): Vec =>
  degrees === 0 ? from : weighted(from, Math.cos(degrees * DEGREE), towards, Math.sin(degrees * DEGREE));

/** The direction nearest to `a` that is square to `axis`. */
export const squaredTo = (a: Vec, axis: Vec): Vec => unit(along(a, axis, -dot(a, axis)));

/** Carries `a` through the shortest turn from one direction to another. */
export function carried(a: Vec, from: Vec, to: Vec): Vec {
  const halfway = along(from, to, 1);
  const reflected = along(a, halfway, -dot(a, halfway) / Math.max(1 + dot(from, to), 1e-6));
  return along(reflected, to, 2 * dot(a, from));
}

export const cross = (a: Vec, b: Vec): Vec => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];
