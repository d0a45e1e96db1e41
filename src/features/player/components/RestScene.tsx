import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Inline } from '@/components/ui/Inline';
import { Text } from '@/components/ui/Text';
import { Stage } from '@/components/workout/Stage';
import { type Phase, stepAt } from '@/domain/steps';
import type { WorkoutView } from '@/domain/workout/view';
import { RADIUS, SPACE } from '@/theme/metrics';

import { MAX_TEXT_SCALE, usePlayerScale } from '../usePlayerScale';

import { Countdown } from './Countdown';
import { Floor } from './Floor';
import { MoveName } from './MoveName';
import { Calories, HeartRate } from './Vitals';

type Props = { workout: WorkoutView; phase: Exclude<Phase, 'work'> };

const TITLE_SIZES = { rest: 56, ready: 40, switch: 34 };

export function RestScene({ workout, phase }: Props): ReactElement {
  const { t } = useTranslation();
  const scale = usePlayerScale();
  const step = stepAt(workout);
  const comingSeconds = workout.steps[workout.stepIndex + 1]?.seconds ?? 0;
  const heading = (
    <View style={styles.heading}>
      <Text variant="eyebrow" size={13} color="rest" centered maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {t('player.upNext', { count: comingSeconds })}
      </Text>
      <MoveName step={step} />
    </View>
  );
  return (
    <View style={styles.scene}>
      <Inline gap={SPACE.xl}>
        <Countdown workout={workout} />
        <View style={styles.words}>
          <Text
            testID="move-name"
            variant="display"
            size={Math.round(TITLE_SIZES[phase] * scale)}
            color="rest"
            maxFontSizeMultiplier={1}
          >
            {t(`player.${phase}`)}
          </Text>
          {workout.role === 'leading' ? (
            <Text size={16} weight="SemiBold" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
              {t(`player.${phase}Note`)}
            </Text>
          ) : (
            <View>
              <HeartRate value={workout.heartRate} compact />
              <Calories value={workout.kcal} compact />
            </View>
          )}
        </View>
      </Inline>
      <Stage
        tone="rest"
        cast={[{ figureId: step.moveId, side: step.side, motion: workout.running ? 'ambient' : 'still' }]}
        heading={heading}
        style={styles.stage}
      >
        <Floor workout={workout} />
      </Stage>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flexGrow: 1, gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs },
  words: { flex: 1, gap: SPACE.xs },
  stage: { borderRadius: RADIUS.xl, flexGrow: 1 },
  heading: { gap: 2, paddingTop: SPACE.md },
});
