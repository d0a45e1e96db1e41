import { clamp } from '../vector';

import type { Disc } from './camera';

/** A point that an outline passes through, with its outward normal. */
type Edge = {
  x: number;
  y: number;
  nx: number;
  ny: number;
  /** The width of the shaded rim here. Negative where a limb joins her body and shows no rim. */
  rim: number;
};

/** All outlines wind the same way, so that overlaps within one path never become holes. */
export type Outline = Edge[];

type End = 'round' | 'joined' | 'cut';

const TURN = 2 * Math.PI;
const { acos, atan2, cos, sin, sqrt } = Math;

function gap(from: Disc, to: Disc): number {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  return sqrt(dx * dx + dy * dy);
}

/** The light comes from the upper right: the rim is a hairline there and a crescent opposite. */
function rimWidth(radius: number, nx: number, ny: number): number {
  const away = 0.75 * ny - 0.66 * nx;
  return away > 0 ? 0.3 + 0.19 * radius * away : 0.3;
}

function edgeOf(disc: Disc, nx: number, ny: number): Edge {
  const { r } = disc;
  return { x: disc.x + r * nx, y: disc.y + r * ny, nx, ny, rim: rimWidth(r, nx, ny) };
}

export function circle(disc: Disc): Outline {
  return [edgeOf(disc, 1, 0), edgeOf(disc, 0, 1), edgeOf(disc, -1, 0), edgeOf(disc, 0, -1)];
}

/** The skin around a straight row of balls. */
export function tube(discs: readonly Disc[], start: End = 'round', end: End = 'round'): Outline {
  const last = discs.length - 1;
  const from = discs[0]!;
  const to = discs[last]!;
  const length = gap(from, to);
  if (length <= Math.abs(from.r - to.r) + 0.01) return circle(from.r > to.r ? from : to);
  const ux = (to.x - from.x) / length;
  const uy = (to.y - from.y) / length;

  const outline: Outline = new Array(2 * last + 4);
  outline[0] = edgeOf(from, -ux, -uy);
  outline[last + 2] = edgeOf(to, ux, uy);
  for (let index = 0; index <= last; index++) {
    const before = discs[index > 0 ? index - 1 : 0]!;
    const after = discs[index < last ? index + 1 : last]!;
    const run = (after.x - before.x) * ux + (after.y - before.y) * uy;
    const taper = clamp((before.r - after.r) / run, -0.97, 0.97);
    const side = sqrt(1 - taper * taper);
    outline[index + 1] = edgeOf(discs[index]!, taper * ux + side * uy, taper * uy - side * ux);
    outline[2 * last + 3 - index] = edgeOf(discs[index]!, taper * ux - side * uy, taper * uy + side * ux);
  }
  if (start === 'joined') for (const index of [0, 1, 2 * last + 3]) outline[index]!.rim *= -1;
  if (end === 'cut') {
    const corner = ({ x, y, nx, ny, rim }: Edge): Edge => ({
      x: x - nx * rim,
      y: y - ny * rim,
      nx: 0.95 * ux + 0.3 * nx,
      ny: 0.95 * uy + 0.3 * ny,
      rim: 0.25,
    });
    outline.splice(last + 2, 1, corner(outline[last + 1]!), corner(outline[last + 3]!));
  }
  return outline;
}

/** A band stretched around some balls, found by rolling a tangent once around them. */
export function hull(discs: readonly Disc[]): Outline {
  let current = discs.reduce((best, disc) => (disc.x + disc.r > best.x + best.r ? disc : best));
  const outline: Outline = [];
  for (let angle = 0; angle < TURN;) {
    let next = current;
    let leaveAt = TURN;
    for (let index = 0; index < discs.length; index++) {
      const disc = discs[index]!;
      if (disc === current) continue;
      const dx = disc.x - current.x;
      const dy = disc.y - current.y;
      const lean = (current.r - disc.r) / sqrt(dx * dx + dy * dy);
      if (!(lean > -1 && lean < 1)) continue;
      const tangent = (atan2(dy, dx) - acos(lean) + 2 * TURN + 1e-7) % TURN;
      if (tangent >= angle - 1e-9 && tangent < leaveAt) {
        leaveAt = tangent;
        next = disc;
      }
    }
    const pieces = Math.ceil((leaveAt - angle) / 1.9) || 1;
    for (let piece = 0; piece <= pieces; piece++) {
      const normal = angle + ((leaveAt - angle) * piece) / pieces;
      outline.push(edgeOf(current, cos(normal), sin(normal)));
    }
    angle = leaveAt;
    current = next;
  }
  return outline;
}

/** A smooth loop through the points. A repeated point is a corner, and `r` sets the rim as a ball's would. */
export function loop(points: readonly Disc[]): Outline {
  const count = points.length;
  let area = 0;
  for (let index = 0; index < count; index++) {
    const next = points[(index + 1) % count]!;
    area += points[index]!.x * next.y - next.x * points[index]!.y;
  }
  const wound = area < 0 ? [...points].reverse() : points;
  return wound.map((point, index) => {
    const { x, y, r } = point;
    const before = wound[(index + count - 1) % count]!;
    const after = wound[(index + 1) % count]!;
    const entering = gap(before, point) + 0.05;
    const leaving = gap(point, after) + 0.05;
    const dx = (x - before.x) / entering + (after.x - x) / leaving;
    const dy = (y - before.y) / entering + (after.y - y) / leaving;
    const length = sqrt(dx * dx + dy * dy) || 1;
    const nx = dy / length;
    const ny = -dx / length;
    return { x, y, nx, ny, rim: r > 0 ? rimWidth(r, nx, ny) : 0 };
  });
}
