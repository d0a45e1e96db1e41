import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { EndButtons } from '@/components/workout/EndButtons';
import { marksDay } from '@/domain/progress';
import type { WorkoutView } from '@/domain/workout/view';
import { minutesAndSeconds } from '@/localization/figures';
import { usePhoneDispatch } from '@/store/hooks';
import { pauseWorkout } from '@/store/workoutCommands';

export function EndSheet({ workout, onClose }: { workout: WorkoutView; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = usePhoneDispatch();
  const duration = minutesAndSeconds(workout.activeSec);

  function keepForLater(): void {
    dispatch(pauseWorkout());
    onClose();
    router.dismissTo('/');
  }

  return (
    <Sheet
      title={t('player.endTitle')}
      note={t(marksDay(workout) ? 'player.endNote' : 'player.endShortNote', { duration })}
      onClose={onClose}
    >
      <EndButtons workout={workout} saveTone="primary">
        <Button label={t('player.keepForLater')} tone="secondary" onPress={keepForLater} />
      </EndButtons>
      <Button label={t('common.cancel')} tone="plain" onPress={onClose} />
    </Sheet>
  );
}
