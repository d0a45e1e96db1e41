import { type Clip, clipOf } from '@/figure/clip';
import type { Framing } from '@/figure/drawing/framing';
import type { Animation } from '@/figure/motion/animation';

import { aspectOf, type Layout } from './cells';
import { LOOKS } from './figures';

type WatchFrames = {
  wide: boolean;
  frames: number;
  columns: number;
  cellWidth: number;
  cellHeight: number;
  frameMs: number;
  /** Frame numbers. */
  loopFrom: number;
  poster: number;
};

const CELL = { width: 140, wideWidth: 200, height: 108 };
// Keeps a neighbouring frame from bleeding in when a watch draws the sheet at a third of its size.
const GUTTER = 3;
// Where each close-up cuts her, in centimetres down the screen from the floor.
const CUTS = { hipsUp: { bottom: -74 }, kneesDown: { top: -62 } };
const COLUMNS = 8;
const FRAMES_A_SECOND = 15;
// A watch holds the whole sheet decoded: 4.8 MB at this many wide frames.
const MAX_FRAMES = 56;

function watchFraming({ frame }: Clip, { watchCloseUp }: Animation): Framing {
  const { mat, bounds } = frame();
  return { mat, bounds: watchCloseUp ? { ...bounds, ...CUTS[watchCloseUp] } : bounds };
}

export function watchFrames(animation: Animation): WatchFrames {
  const clip = clipOf(animation, true);
  const { timeline, poster } = clip;
  const wide = aspectOf(watchFraming(clip, animation)) > 1.5;
  const frames = Math.min(MAX_FRAMES, Math.round(timeline.end * FRAMES_A_SECOND));
  const seconds = timeline.end / frames;
  return {
    wide,
    frames,
    columns: COLUMNS,
    cellWidth: wide ? CELL.wideWidth : CELL.width,
    cellHeight: CELL.height,
    frameMs: Math.round(1000 * seconds),
    loopFrom: Math.ceil(timeline.loopFrom / seconds),
    poster: Math.round(poster / seconds) % frames,
  };
}

export function watchSheet(animation: Animation): Layout {
  const clip = clipOf(animation, true);
  const { frames, columns, cellWidth, cellHeight } = watchFrames(animation);
  const size = { width: cellWidth - 2 * GUTTER, height: cellHeight - 2 * GUTTER };
  const staging = { ...LOOKS.dark, framing: watchFraming(clip, animation), size };
  return {
    width: columns * cellWidth,
    height: Math.ceil(frames / columns) * cellHeight,
    cells: Array.from({ length: frames }, (_, frame) => ({
      x: (frame % columns) * cellWidth + GUTTER,
      y: Math.floor(frame / columns) * cellHeight + GUTTER,
      scene: clip.sceneAt((frame / frames) * clip.timeline.end),
      staging,
    })),
  };
}
