import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Inline';
import { Text } from '@/components/ui/Text';
import { useDoubleTapGuard } from '@/components/ui/useDoubleTapGuard';
import { MoveSegments } from '@/components/workout/MoveSegments';
import { Thumbnail } from '@/components/workout/Thumbnail';
import { countMoves, moveNumberAt, secondsToEnd, stepAt } from '@/domain/steps';
import { usePhoneDispatch, usePhoneSelector } from '@/store/hooks';
import { selectWorkout } from '@/store/selectors';
import { resumeWorkout } from '@/store/workoutCommands';
import { SPACE } from '@/theme/metrics';

export function ResumeCard(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = usePhoneDispatch();
  const guard = useDoubleTapGuard();
  const workout = usePhoneSelector(selectWorkout);
  if (!workout) return null;

  function resume(): void {
    dispatch(resumeWorkout());
    router.navigate('/player');
  }

  return (
    <Card>
      <Inline gap={SPACE.md}>
        <Thumbnail figureId={stepAt(workout).moveId} height={64} />
        <View style={styles.words}>
          {workout.role !== 'leading' && (
            <Text variant="eyebrow" color="accent">
              {t('player.onWatch')}
            </Text>
          )}
          <Text variant="heading">{t(`courses.${workout.courseId}.title`)}</Text>
          <Text size={14} style={styles.place}>
            {t('today.place', {
              number: moveNumberAt(workout),
              total: countMoves(workout.steps),
              minutes: Math.ceil(secondsToEnd(workout) / 60),
            })}
          </Text>
          <MoveSegments place={workout} height={5} />
        </View>
      </Inline>
      <Button label={t('player.resume')} icon={Play} iconFilled onPress={resume} style={guard} />
    </Card>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 }, place: { marginBottom: SPACE.sm } });
