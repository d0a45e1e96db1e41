import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { showMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { phaseAt, stepAt } from '@/domain/steps';
import type { WorkoutView } from '@/domain/workout/view';
import { usePhoneDispatch } from '@/store/hooks';
import { pauseWorkout } from '@/store/workoutCommands';
import { SPACE } from '@/theme/metrics';
import { themedStyles } from '@/theme/usePalette';

import { Announcer } from './Announcer';
import { Controls } from './Controls';
import { EndSheet } from './EndSheet';
import { RestScene } from './RestScene';
import { TopRow } from './TopRow';
import { WorkScene } from './WorkScene';

export function Player({ workout }: { workout: WorkoutView }): ReactElement {
  const { t } = useTranslation();
  const dispatch = usePhoneDispatch();
  const styles = useStyles();
  const paddingTop = Math.max(useSafeAreaInsets().top, SPACE.xs);
  const [isEnding, setIsEnding] = useState(false);
  const { id, role, running, pendingTap, tapUnanswered } = workout;
  const phase = phaseAt(workout);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  function askHowToEnd(): boolean {
    dispatch(pauseWorkout());
    setIsEnding(true);
    return true;
  }

  const onHardwareBack = useEffectEvent(askHowToEnd);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => onHardwareBack());
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (tapUnanswered) showMessage({ message: t('player.noAnswer') });
  }, [t, tapUnanswered]);

  return (
    <View style={styles.player}>
      <View style={[phase === 'work' && styles.onStage, { paddingTop }]}>
        <TopRow workout={workout} />
      </View>
      <ScrollView tabIndex={0} bounces={false} contentContainerStyle={styles.scene}>
        {phase === 'work' ? <WorkScene workout={workout} /> : <RestScene workout={workout} phase={phase} />}
      </ScrollView>
      <Controls
        id={id}
        role={role}
        running={running}
        pendingTap={pendingTap}
        isResting={phase !== 'work'}
        onEnd={askHowToEnd}
      />
      <Announcer step={stepAt(workout)} phase={phase} />
      {isEnding && <EndSheet workout={workout} onClose={() => setIsEnding(false)} />}
    </View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    player: { backgroundColor: palette.background, flex: 1 },
    onStage: { backgroundColor: palette.hero },
    scene: { flexGrow: 1 },
  }),
);
