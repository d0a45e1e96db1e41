import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Inline';
import { Text } from '@/components/ui/Text';
import { MoveSegments } from '@/components/workout/MoveSegments';
import { canBeReached } from '@/domain/device';
import { countMoves, moveNumberAt, stepAt } from '@/domain/steps';
import type { WorkoutView } from '@/domain/workout/view';
import { usePhoneDispatch, usePhoneSelector } from '@/store/hooks';
import { playerChanged } from '@/store/slices';
import { command } from '@/store/workoutCommands';
import { SPACE } from '@/theme/metrics';

export function TopRow({ workout }: { workout: WorkoutView }): ReactElement {
  const { t } = useTranslation();
  const dispatch = usePhoneDispatch();
  const muted = usePhoneSelector((state) => state.player.muted);
  const isWatchAvailable = usePhoneSelector((state) => canBeReached(state.workouts.reach));
  const { id, role, pendingTap } = workout;
  const [number, total] = [moveNumberAt(workout), countMoves(workout.steps)];
  const ground = stepAt(workout).kind === 'work' ? 'heroDisc' : 'inset';
  return (
    <Inline style={styles.row}>
      <Text variant="title" digits testID="move-progress" maxFontSizeMultiplier={1.2}>
        {number}
        <Text variant="title" digits color="secondaryText" maxFontSizeMultiplier={1.2}>
          /{total}
        </Text>
      </Text>
      <View style={styles.segments}>
        {role === 'mirroring' && (
          <Text size={13} weight="SemiBold" color="text" maxFontSizeMultiplier={1.2}>
            {t('player.onWatch')}
          </Text>
        )}
        <MoveSegments place={workout} height={8} />
      </View>
      {role === 'leading' && isWatchAvailable && (
        <IconButton
          icon={Watch}
          label={t('player.continueOnWatch')}
          ground={ground}
          disabled={pendingTap !== null}
          onPress={() => dispatch(command({ type: 'move', id, to: 'watch' }))}
        />
      )}
      <IconButton
        icon={muted ? VolumeX : Volume2}
        label={t(muted ? 'player.unmute' : 'player.mute')}
        ground={ground}
        onPress={() => dispatch(playerChanged({ muted: !muted }))}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
  segments: { flex: 1, gap: SPACE.xs, paddingHorizontal: SPACE.xs },
});
