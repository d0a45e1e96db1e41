import type { Disc } from './camera';
import type { Outline } from './outline';
import type { Material, Tone } from './palette';

/** One draw call: a filled path, or a stroked one if it has a width. */
export type Shape = { tone: Tone; path: number[][]; opacity?: number; width?: number };

// Skia's path verbs.
const MOVE = 0;
const QUAD = 2;
const CUBIC = 4;

// At a join the silhouette shrinks this many rims, to hide under the lit surface.
const TUCKED = 2.2;
const { sqrt } = Math;

/** Adds an outline's silhouette to one path and its lit surface to another. Most of a frame is spent here. */
function trace(outline: Outline, silhouette: number[][], lit?: number[][]): void {
  const count = outline.length;
  let fromX = 0;
  let fromY = 0;
  let fromLitX = 0;
  let fromLitY = 0;
  let fromNx = 0;
  let fromNy = 0;
  for (let index = 0; index <= count; index++) {
    const edge = outline[index === count ? 0 : index]!;
    const { nx, ny, rim } = edge;
    let { x, y } = edge;
    const rimX = nx * rim;
    const rimY = ny * rim;
    const litX = rim < 0 ? x + rimX : x - rimX;
    const litY = rim < 0 ? y + rimY : y - rimY;
    if (rim < 0 && lit) {
      x += rimX * TUCKED;
      y += rimY * TUCKED;
    }
    if (index === 0) {
      silhouette.push([MOVE, x, y]);
      lit?.push([MOVE, litX, litY]);
    } else {
      const dx = lit ? litX - fromLitX : x - fromX;
      const dy = lit ? litY - fromLitY : y - fromY;
      // Handles of this length make the cubic a circular arc.
      const handle = sqrt(dx * dx + dy * dy) / (1.5 + sqrt(1.126 + 1.125 * (nx * fromNx + ny * fromNy)));
      const outX = fromNy * handle;
      const outY = fromNx * handle;
      const inX = ny * handle;
      const inY = nx * handle;
      silhouette.push([CUBIC, fromX - outX, fromY + outY, x + inX, y - inY, x, y]);
      lit?.push([CUBIC, fromLitX - outX, fromLitY + outY, litX + inX, litY - inY, litX, litY]);
    }
    fromX = x;
    fromY = y;
    fromLitX = litX;
    fromLitY = litY;
    fromNx = nx;
    fromNy = ny;
  }
}

export function flat(tone: Tone, outlines: readonly Outline[], opacity?: number): Shape {
  const path: number[][] = [];
  outlines.forEach((outline) => trace(outline, path));
  return { tone, path, opacity };
}

/** The outlines as one rounded form: a darker silhouette under the lit surface. */
export function shaded(material: Material, outlines: readonly Outline[], opacity?: number): Shape[] {
  const silhouette: number[][] = [];
  const lit: number[][] = [];
  outlines.forEach((outline) => trace(outline, silhouette, lit));
  return [
    { tone: `${material}Rim`, path: silhouette, opacity },
    { tone: material, path: lit, opacity },
  ];
}

/** A line that curves through `middle`. */
export const line = (tone: Tone, from: Disc, middle: Disc, to: Disc, opacity?: number): Shape => ({
  tone,
  path: [
    [MOVE, from.x, from.y],
    [QUAD, 2 * middle.x - (from.x + to.x) / 2, 2 * middle.y - (from.y + to.y) / 2, to.x, to.y],
  ],
  opacity,
  width: 2 * middle.r,
});
