import type { Language } from '@/domain/language';
import type { CommonLineId, LineId, MoveLineKind } from '@/domain/lines';
import type { MoveId } from '@/domain/moveId';

import { coach as enCoach } from './en/coach';
import { moves as enMoves } from './en/moves';
import { coach as jaCoach } from './ja/coach';
import { moves as jaMoves } from './ja/moves';
import { coach as zhCoach } from './zh/coach';
import { moves as zhMoves } from './zh/moves';

const TABLES = {
  en: { coach: enCoach, moves: enMoves },
  ja: { coach: jaCoach, moves: jaMoves },
  zh: { coach: zhCoach, moves: zhMoves },
};

/** What the coach says, and its caption. */
export function lineText(lineId: LineId, language: Language): string {
  const { coach, moves } = TABLES[language];
  const parts = lineId.split('.') as [CommonLineId] | [MoveLineKind, MoveId];
  if (parts.length === 1) return coach[parts[0]];

  const [kind, moveId] = parts;
  const move = moves[moveId];
  if (kind !== 'next') return move[kind];
  return coach.next.replace('{{name}}', move.name).replace('{{setup}}', move.setup);
}
