import { router, useNavigation } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import Watch from 'lucide-react-native/icons/watch';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { LiveText } from '@/components/ui/LiveText';
import { useDoubleTapGuard } from '@/components/ui/useDoubleTapGuard';
import type { CourseEntry } from '@/data/courses';
import { canBeReached, type Device } from '@/domain/device';
import { usePhoneDispatch, usePhoneSelector } from '@/store/hooks';
import { selectWorkout } from '@/store/selectors';
import { chooseCourse, startCourse } from '@/store/workoutCommands';

import { OpenWorkoutSheet } from './OpenWorkoutSheet';
import { WatchStartSheet } from './WatchStartSheet';

export function StartButtons({ course }: { course: CourseEntry }): ReactElement {
  const { t } = useTranslation();
  const dispatch = usePhoneDispatch();
  const navigation = useNavigation();
  const guard = useDoubleTapGuard();
  const reach = usePhoneSelector((state) => state.workouts.reach);
  const obstacle = canBeReached(reach) ? null : reach;
  const openId = usePhoneSelector((state) => selectWorkout(state)?.id);
  const [question, setQuestion] = useState<{ on: Device; aboutId: string } | null>(null);
  // An answer must never reach another workout than the one that was asked about.
  if (question && question.aboutId !== openId) setQuestion(null);

  useEffect(() => dispatch(chooseCourse(course)), [course, dispatch]);

  async function start(on: Device): Promise<void> {
    // The second tap of a double tap lands while the Player is already coming up.
    if (!navigation.isFocused()) return;
    setQuestion(null);
    const outcome = await dispatch(startCourse(course, on));
    if (outcome === 'started') router.navigate('/player');
    else if (outcome === 'locked') router.navigate('/paywall');
    else if (outcome !== 'cancelled') setQuestion({ on, aboutId: outcome.busyWith });
  }

  return (
    <>
      <Button
        label={t('course.startOnPhone')}
        icon={Play}
        iconFilled
        onPress={() => start('phone')}
        style={guard}
      />
      <Button
        label={t('course.startOnWatch')}
        icon={Watch}
        tone="secondary"
        disabled={obstacle !== null}
        onPress={() => start('watch')}
        style={guard}
      />
      {obstacle && (
        <LiveText variant="small" centered>
          {t(`course.${obstacle}`)}
        </LiveText>
      )}
      {question && (
        <OpenWorkoutSheet
          key={question.aboutId}
          onEnded={() => start(question.on)}
          onClose={() => setQuestion(null)}
        />
      )}
      <WatchStartSheet onStartOnPhone={() => start('phone')} />
    </>
  );
}
