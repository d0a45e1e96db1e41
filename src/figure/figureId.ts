import type { MoveId } from '@/domain/moveId';

export type FigureId = MoveId | 'greeting' | 'celebration' | 'seated';

export type ByFigure<T> = Record<FigureId, T>;
