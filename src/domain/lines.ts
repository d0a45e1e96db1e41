import { MOVE_IDS, type MoveId } from './moveId';

const COMMON_LINE_IDS = [
  'opening',
  'closing',
  'switchSides',
  'left',
  'right',
  'three',
  'two',
  'one',
] as const;
export type CommonLineId = (typeof COMMON_LINE_IDS)[number];

/** `next` is said in the rest before a move, `name` as it starts and `tip` halfway through. */
const MOVE_LINE_KINDS = ['next', 'name', 'tip'] as const;
export type MoveLineKind = (typeof MOVE_LINE_KINDS)[number];

export type LineId = CommonLineId | `${MoveLineKind}.${MoveId}`;

export const LINE_IDS: readonly LineId[] = [
  ...COMMON_LINE_IDS,
  ...MOVE_IDS.flatMap((moveId) => MOVE_LINE_KINDS.map((kind) => `${kind}.${moveId}` as const)),
];
