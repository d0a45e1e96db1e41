import { type ErrorBoundaryProps, router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { Thumbnail } from '@/components/workout/Thumbnail';
import { crashName } from '@/domain/usage';
import { usePhoneDispatch, usePhoneSelector } from '@/store/hooks';
import { selectWorkout } from '@/store/selectors';
import { count } from '@/store/usage';
import { resumeWorkout } from '@/store/workoutCommands';
import { SPACE } from '@/theme/metrics';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = usePhoneDispatch();
  const hasOpenWorkout = usePhoneSelector((state) => selectWorkout(state) !== null);

  useEffect(() => dispatch(count(crashName(error))), [dispatch, error]);

  async function goHome(): Promise<void> {
    await retry();
    router.dismissTo('/');
  }

  async function resume(): Promise<void> {
    await goHome();
    dispatch(resumeWorkout());
    router.navigate('/player');
  }

  const footer = (
    <>
      {hasOpenWorkout && <Button label={t('player.resume')} icon={Play} iconFilled onPress={resume} />}
      <Button label={t('crash.home')} tone={hasOpenWorkout ? 'secondary' : 'primary'} onPress={goHome} />
    </>
  );
  return (
    <Page footer={footer}>
      <View role="alert" style={styles.message}>
        <Thumbnail figureId="seated" width={200} height={160} />
        <Text variant="title" role="heading" centered>
          {t('crash.title')}
        </Text>
        <Text size={16} centered>
          {t(hasOpenWorkout ? 'crash.openNote' : 'crash.note')}
        </Text>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({ message: { alignItems: 'center', gap: SPACE.lg, paddingTop: 96 } });
