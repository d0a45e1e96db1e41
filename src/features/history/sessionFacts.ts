import type { TFunction } from 'i18next';

import type { Session } from '@/domain/workout/view';

/** "7 min · 34 kcal · 108 bpm" */
export function sessionFacts(t: TFunction, { activeSec, kcal, measured, bpm }: Session): string {
  const length =
    activeSec < 60
      ? t('common.seconds', { count: activeSec })
      : t('common.minutes', { count: Math.round(activeSec / 60) });
  const energy = t(measured ? 'history.kcal' : 'history.kcalEstimate', { count: Math.round(kcal) });
  return [length, energy, ...(bpm === null ? [] : [t('history.bpm', { count: bpm })])].join(' · ');
}
