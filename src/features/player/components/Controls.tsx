import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { useDoubleTapGuard } from '@/components/ui/useDoubleTapGuard';
import type { WorkoutView } from '@/domain/workout/view';
import { usePhoneDispatch } from '@/store/hooks';
import { command, tap } from '@/store/workoutCommands';
import { RADIUS, SPACE } from '@/theme/metrics';

type Props = Pick<WorkoutView, 'id' | 'role' | 'running' | 'pendingTap'> & {
  isResting: boolean;
  onEnd: () => void;
};

/** Three buttons that keep their places in every state, so that they can be hit without looking. */
export function Controls({ id, role, running, pendingTap, isResting, onEnd }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = usePhoneDispatch();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACE.md);
  const guard = useDoubleTapGuard();
  const side = {
    tone: 'secondary',
    iconSize: 22,
    labelSize: 14,
    maxLabelScale: 1.1,
    style: styles.side,
  } as const;
  const toggle = running ? 'pause' : 'continue';
  return (
    <View style={[styles.controls, guard, { paddingBottom }]}>
      <Button {...side} label={t('player.end')} icon={X} onPress={onEnd} />
      {role === 'linkLost' ? (
        <Button
          label={t('player.continueOnPhone')}
          maxLabelScale={1.2}
          onPress={() => dispatch(command({ type: 'move', id, to: 'phone' }))}
          style={styles.main}
        />
      ) : (
        <Button
          label={t(running ? 'player.pause' : 'player.resume')}
          icon={running ? Pause : Play}
          iconFilled
          iconSize={22}
          labelSize={19}
          maxLabelScale={1.1}
          tone={isResting && running ? 'rest' : 'primary'}
          busy={role === 'mirroring' && pendingTap === toggle}
          onPress={() => dispatch(tap(toggle))}
          style={styles.main}
        />
      )}
      <Button
        {...side}
        label={t('player.skip')}
        icon={SkipForward}
        disabled={role === 'linkLost'}
        busy={pendingTap === 'skip'}
        onPress={() => dispatch(tap('skip'))}
      />
    </View>
  );
}

const button = { borderRadius: RADIUS.xl, minHeight: 72, paddingHorizontal: 0 };

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
  main: { ...button, flex: 166 },
  side: { ...button, flex: 88, flexDirection: 'column', gap: 2 },
});
