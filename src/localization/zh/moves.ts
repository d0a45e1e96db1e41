import type { MoveId } from '@/domain/moveId';

import type { MoveText } from '../contentText';

import { cardioMoves } from './moves/cardio';
import { coreMoves } from './moves/core';
import { lowerMoves } from './moves/lower';
import { stretchMoves } from './moves/stretch';
import { upperMoves } from './moves/upper';

export const moves: Record<MoveId, MoveText> = {
  ...stretchMoves,
  ...coreMoves,
  ...lowerMoves,
  ...upperMoves,
  ...cardioMoves,
};
