import Unplug from 'lucide-react-native/icons/unplug';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkoutView } from '@/domain/workout/view';
import { usePhoneDispatch } from '@/store/hooks';
import { endWorkout } from '@/store/workoutCommands';

import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

type Props = PropsWithChildren<{
  workout: WorkoutView;
  saveTone: 'primary' | 'secondary';
  onEnded?: () => void;
}>;

/** Save partial and Discard, with `children` between them. */
export function EndButtons({ workout, saveTone, onEnded, children }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = usePhoneDispatch();
  const { pendingTap, tapUnanswered } = workout;

  async function end(kind: 'savePartial' | 'discard'): Promise<void> {
    if (await dispatch(endWorkout(kind))) onEnded?.();
  }

  return (
    <>
      {tapUnanswered && <Banner icon={Unplug} text={t('player.noAnswer')} />}
      <Button
        label={t('player.savePartial')}
        tone={saveTone}
        busy={pendingTap === 'savePartial'}
        onPress={() => end('savePartial')}
      />
      {children}
      <Button
        label={t('player.discard')}
        tone="danger"
        busy={pendingTap === 'discard'}
        onPress={() => end('discard')}
      />
    </>
  );
}
