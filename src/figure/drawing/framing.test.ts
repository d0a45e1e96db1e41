import { describe, expect, it } from 'vitest';

import { ANIMATIONS } from '../animations';
import { clipOf } from '../clip';

const posterFraming = (id) => clipOf(ANIMATIONS[id]).frame([ANIMATIONS[id].poster]);

describe('the mat', () => {
  it.each(['push_up', 'hollow_hold', 'bird_dog'])('runs under her whole length in %s', (id) => {
    const { mat, bounds } = posterFraming(id);
    expect([mat.left, mat.right]).toEqual([bounds.left, bounds.right]);
  });

  it('keeps to her feet when she stands and leans past them', () => {
    const { mat, bounds } = posterFraming('hip_hinge');
    expect(mat.right).toBeLessThan(bounds.right);
  });
});
