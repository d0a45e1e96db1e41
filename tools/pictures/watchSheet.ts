import { clipOf } from '@/figure/clip';
import type { Animation } from '@/figure/motion/animation';

import { aspectOf, type Layout } from './cells';
import { LOOKS } from './figures';

export type WatchFrames = {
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
// Keeps a neighbouring frame from bleeding in when a watch scales the sheet.
const GUTTER = 1;
const COLUMNS = 8;
const FRAMES_A_SECOND = 15;
// A watch holds the whole sheet decoded: 5.5 MB at this many wide frames.
const MAX_FRAMES = 64;

export function watchFrames(animation: Animation): WatchFrames {
  const { timeline, poster, frame } = clipOf(animation, true);
  const wide = aspectOf(frame()) > 1.5;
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
  const staging = { ...LOOKS.dark, framing: clip.frame(), size };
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
