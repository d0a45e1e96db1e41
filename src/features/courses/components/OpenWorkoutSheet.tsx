import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { EndButtons } from '@/components/workout/EndButtons';
import { usePhoneDispatch, usePhoneSelector } from '@/store/hooks';
import { selectWorkout } from '@/store/selectors';
import { resumeWorkout } from '@/store/workoutCommands';

type Props = { onEnded: () => void; onClose: () => void };

/** The question on starting a second workout. */
export function OpenWorkoutSheet({ onEnded, onClose }: Props): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = usePhoneDispatch();
  const workout = usePhoneSelector(selectWorkout);
  if (!workout) return null;

  function resume(): void {
    onClose();
    dispatch(resumeWorkout());
    router.navigate('/player');
  }

  const note = t('course.busyNote', { title: t(`courses.${workout.courseId}.title`) });
  return (
    <Sheet title={t('course.busy')} note={note} onClose={onClose}>
      <Button label={t('player.resume')} onPress={resume} />
      <EndButtons workout={workout} saveTone="secondary" onEnded={onEnded} />
      <Button label={t('common.cancel')} tone="plain" onPress={onClose} />
    </Sheet>
  );
}
