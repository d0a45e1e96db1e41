import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Inline } from '@/components/ui/Inline';
import { Text } from '@/components/ui/Text';
import { Stage } from '@/components/workout/Stage';
import { nextWorkIndex, stepAt } from '@/domain/steps';
import type { WorkoutView } from '@/domain/workout/view';
import { RADIUS, SPACE } from '@/theme/metrics';

import { Countdown } from './Countdown';
import { Floor } from './Floor';
import { MoveName } from './MoveName';
import { Calories, HeartRate } from './Vitals';

export function WorkScene({ workout }: { workout: WorkoutView }): ReactElement {
  const { t } = useTranslation();
  const step = stepAt(workout);
  const next = workout.steps[nextWorkIndex(workout)];
  const nextName = next && t(next.side === 'right' ? 'player.right' : `moves.${next.moveId}.name`);
  const isMeasured = workout.role !== 'leading';
  return (
    <>
      <Stage
        cast={[
          { figureId: step.moveId, side: step.side, motion: workout.running ? 'demonstration' : 'still' },
        ]}
        heading={<MoveName step={step} />}
        style={styles.stage}
      >
        <Floor workout={workout} />
      </Stage>
      <Inline gap={0} style={styles.clock}>
        <View style={styles.flank}>{isMeasured && <HeartRate value={workout.heartRate} />}</View>
        <Countdown workout={workout} />
        <View style={styles.flank}>{isMeasured && <Calories value={workout.kcal} />}</View>
      </Inline>
      <Text centered style={styles.next}>
        {t('player.next')}
        {'  '}
        <Text testID="next-move" weight="SemiBold" color="text">
          {nextName ?? t('player.finish')}
        </Text>
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { borderBottomLeftRadius: RADIUS.xl, borderBottomRightRadius: RADIUS.xl, flexGrow: 1 },
  clock: { paddingHorizontal: SPACE.sm, paddingTop: SPACE.md },
  flank: { flex: 1 },
  next: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
});
