import type { MoveId } from '@/domain/moveId';

export type FigureId = MoveId | 'greeting' | 'celebration' | 'seated';

export type ByFigure<T> = Partial<Record<FigureId, T>>;
