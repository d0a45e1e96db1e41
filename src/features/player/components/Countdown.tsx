import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CountdownRing } from '@/components/figure/CountdownRing';
import { Text } from '@/components/ui/Text';
import { secondsLeft, stepAt } from '@/domain/steps';
import type { WorkoutView } from '@/domain/workout/view';
import { usePalette } from '@/theme/usePalette';

import { usePlayerScale } from '../usePlayerScale';

export function Countdown({ workout }: { workout: WorkoutView }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const scale = usePlayerScale();
  const { running, role } = workout;
  const { kind, seconds } = stepAt(workout);
  const isResting = kind === 'rest';
  const runningColor = isResting ? palette.rest : palette.accent;
  return (
    <View>
      <CountdownRing
        size={Math.round(196 * scale)}
        stroke={Math.round(12 * scale)}
        seconds={seconds}
        elapsedMs={workout.stepMs}
        running={running}
        dashed={isResting}
        color={running ? runningColor : palette.outline}
        trackColor={palette.track}
      />
      <View style={styles.face}>
        <Text
          testID="countdown"
          variant="display"
          size={Math.round((running ? 100 : 80) * scale)}
          color={isResting && running ? 'rest' : 'text'}
          digits
          maxFontSizeMultiplier={1}
        >
          {secondsLeft(workout)}
        </Text>
        {!running && role !== 'linkLost' && (
          <Text
            size={Math.max(12, Math.round(18 * scale))}
            weight="SemiBold"
            maxFontSizeMultiplier={1}
            style={styles.state}
          >
            {t('player.paused')}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { alignItems: 'center', inset: 0, justifyContent: 'center', position: 'absolute' },
  state: { marginBottom: 8, marginTop: -4 },
});
