import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { usePhoneDispatch, usePhoneSelector } from '@/store/hooks';
import { command } from '@/store/workoutCommands';
import { SIZE, SPACE } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

export function WatchStartSheet({ onStartOnPhone }: { onStartOnPhone: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = usePhoneDispatch();
  const palette = usePalette();
  const status = usePhoneSelector((state) => state.workouts.watchStart);
  if (!status) return null;

  const isWaiting = status === 'waiting';
  const cancel = (): void => dispatch(command({ type: 'cancelStart' }));
  return (
    <Sheet
      title={t(isWaiting ? 'course.waiting' : 'course.outOfReach')}
      note={t(isWaiting ? 'course.waitingNote' : 'course.unansweredNote')}
      onClose={cancel}
    >
      {isWaiting ? (
        <ActivityIndicator aria-hidden size="large" color={palette.accent} style={styles.waiting} />
      ) : (
        <>
          <Button label={t('common.tryAgain')} onPress={() => dispatch(command({ type: 'retryStart' }))} />
          <Button label={t('course.startOnPhone')} tone="secondary" onPress={onStartOnPhone} />
        </>
      )}
      <Button label={t('common.cancel')} tone="plain" onPress={cancel} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ waiting: { height: 2 * SIZE.button + SPACE.sm } });
