import { expect, it } from 'vitest';

import { MOVE_IDS } from '@/domain/moveId';

import { MOVES } from './moves';

it('describes the 68 moves', () => {
  expect(Object.keys(MOVES)).toEqual(MOVE_IDS);
  expect(MOVE_IDS).toHaveLength(68);
});

it('leads from every move, through versions that are no harder and never jump, to level 1', () => {
  for (const moveId of MOVE_IDS) {
    const path = [moveId];
    let move = MOVES[moveId];
    while (move.easier) {
      const easier = MOVES[move.easier];
      expect(path).not.toContain(move.easier);
      expect(easier.level, move.easier).toBeLessThanOrEqual(move.level);
      expect(easier.jumping, move.easier).toBe(false);
      path.push(move.easier);
      move = easier;
    }
    expect(move.level, path.join(' > ')).toBe(1);
  }
});
