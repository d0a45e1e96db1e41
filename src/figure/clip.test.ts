import { describe, expect, it } from 'vitest';

import { ANIMATIONS } from './animations';
import { clipOf } from './clip';

describe('a move that changes its stacking', () => {
  const { reorder, ...fixed } = ANIMATIONS.supine_twist;
  const clip = clipOf(ANIMATIONS.supine_twist);

  it('enters in its first order', () => {
    expect(clip.sceneAt(1)).toEqual(clipOf(fixed).sceneAt(1));
  });

  it.each([3, 30])('is held in its second order at %d s', (played) => {
    expect(clip.sceneAt(played)).toEqual(clipOf({ ...fixed, order: reorder.order }).sceneAt(played));
    expect(clip.sceneAt(played)).not.toEqual(clipOf(fixed).sceneAt(played));
  });
});
