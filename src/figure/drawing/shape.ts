import type { Disc } from './camera';
import type { Outline } from './outline';
import type { Material, Tone } from './palette';

/** One draw call: a filled path, or a stroked one if it has a width. */
export type Shape = { tone: Tone; path: number[][]; opacity?: number; width?: number };

// Skia's path verbs.
const MOVE = 0;
const QUAD = 2;
const CUBIC = 4;

/** How much of the rim is left out, where it shows and where it is hidden by a join. */
function trace(outlines: readonly Outline[], shown: number, hidden: number): number[][] {
  const path: number[][] = [];
  for (let which = 0; which < outlines.length; which++) {
    const outline = outlines[which]!;
    let fromX = 0;
    let fromY = 0;
    let fromNx = 0;
    let fromNy = 0;
    for (let index = -1; index < outline.length; index++) {
      const edge = outline[index < 0 ? outline.length - 1 : index]!;
      const { nx, ny, rim } = edge;
      const inset = rim < 0 ? -rim * hidden : rim * shown;
      const x = inset === 0 ? edge.x : edge.x - nx * inset;
      const y = inset === 0 ? edge.y : edge.y - ny * inset;
      if (index < 0) {
        path.push([MOVE, x, y]);
      } else {
        const dx = x - fromX;
        const dy = y - fromY;
        // Handles of this length make the cubic a circular arc.
        const handle = Math.sqrt(dx * dx + dy * dy) / (1.5 + Math.sqrt(1.125 * Math.abs(1 + nx * fromNx + ny * fromNy)));
        path.push([CUBIC, fromX - fromNy * handle, fromY + fromNx * handle, x + ny * handle, y - nx * handle, x, y]);
      }
      fromX = x;
      fromY = y;
      fromNx = nx;
      fromNy = ny;
    }
  }
  return path;
}

export const flat = (tone: Tone, outlines: readonly Outline[], opacity?: number): Shape => ({
  tone,
  path: trace(outlines, 0, 0),
  opacity,
});

/** The outlines as one rounded form: a darker silhouette under the lit surface. */
export const shaded = (material: Material, outlines: readonly Outline[]): Shape[] => [
  { tone: `${material}Rim`, path: trace(outlines, 0, 2.2) },
  { tone: material, path: trace(outlines, 1, 1) },
];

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
