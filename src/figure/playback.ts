import type { Side } from '@/domain/course';

import { ANIMATIONS } from './animations';
import { type Clip, clipOf } from './clip';
import type { Framing } from './drawing/framing';
import type { Scene } from './drawing/scene';
import type { FigureId } from './figureId';

type NextFrame = (nowMs: number, playing: boolean) => { scene: Scene; framing: Framing; mirrored: boolean };

/** A longer gap was a pause, or time in the background. */
const LONGEST_FRAME_MS = 100;

/** Gives the poster until it first plays; from then on its clock runs only while `playing`. */
export function playbackOf(figureId: FigureId, side?: Side): NextFrame {
  // Nothing is worked out until the first frame, which comes after the screen's first paint.
  let clip: Clip | undefined;
  let framing: Framing | undefined;
  let playedMs: number | undefined;
  let lastMs: number | undefined;
  return (nowMs, playing) => {
    clip ??= clipOf(ANIMATIONS[figureId]);
    framing ??= clip.frame();
    if (playing) playedMs = (playedMs ?? 0) + Math.min(nowMs - (lastMs ?? nowMs), LONGEST_FRAME_MS);
    lastMs = playing ? nowMs : undefined;
    const scene = clip.sceneAt(playedMs === undefined ? clip.poster : playedMs / 1000);
    return { scene, framing, mirrored: side === 'right' };
  };
}
