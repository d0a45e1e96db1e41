import { describe, expect, it } from 'vitest';

import { ANIMATIONS } from './animations';
import { clipOf } from './clip';
import { playbackOf } from './playback';

describe('playback', () => {
  const clip = clipOf(ANIMATIONS.squat);

  it('shows the poster until it plays, and then starts from the beginning', () => {
    const nextFrame = playbackOf('squat');
    expect(nextFrame(5000, false).scene).toEqual(clip.sceneAt(clip.poster));
    expect(nextFrame(9000, true).scene).toEqual(clip.sceneAt(0));
  });

  it('carries on from where it was paused', () => {
    const nextFrame = playbackOf('squat');
    nextFrame(0, true);
    nextFrame(50, true);
    expect(nextFrame(70, false).scene).toEqual(clip.sceneAt(0.05));
    nextFrame(60_000, true);
    expect(nextFrame(60_025, true).scene).toEqual(clip.sceneAt(0.075));
  });

  it('moves on by a tenth of a second at most after time in the background', () => {
    const nextFrame = playbackOf('squat');
    nextFrame(0, true);
    expect(nextFrame(60_000, true).scene).toEqual(clip.sceneAt(0.1));
  });
});
