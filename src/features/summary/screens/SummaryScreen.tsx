import { Redirect, router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Page } from '@/components/ui/Page';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useDoubleTapGuard } from '@/components/ui/useDoubleTapGuard';
import { Coach } from '@/components/workout/Coach';
import { HeroCard, HeroTitle } from '@/components/workout/HeroCard';
import { usePhoneSelector } from '@/store/hooks';
import { selectSession } from '@/store/selectors';
import { RADIUS, SPACE } from '@/theme/metrics';
import { themedStyles } from '@/theme/usePalette';

import { HealthRow } from '../components/HealthRow';
import { StreakChange } from '../components/StreakChange';
import { Totals } from '../components/Totals';
import { useHealthPrompt } from '../useHealthPrompt';

export function SummaryScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const session = usePhoneSelector((state) => selectSession(state, id));
  const guard = useDoubleTapGuard();
  useHealthPrompt();

  if (!session) return <Redirect href="/" />;
  const skipped = session.skipped.map((moveId) => t(`moves.${moveId}.name`)).join(' · ');
  return (
    <Page footer={<Button label={t('common.done')} onPress={() => router.dismissTo('/')} style={guard} />}>
      <HeroCard
        height={232}
        picture={<Coach figureId="celebration" motion="ambient" style={StyleSheet.absoluteFill} />}
      >
        <View style={styles.badge}>
          <Icon icon={Check} color="onAccent" />
        </View>
        <HeroTitle level={1}>{t(`summary.${session.kind}`)}</HeroTitle>
        <Text weight="SemiBold" color="accent">
          {t(`courses.${session.courseId}.title`)}
        </Text>
      </HeroCard>
      <Totals session={session} />
      <StreakChange session={session} />
      <ListCard>
        {skipped !== '' && (
          <Row icon={SkipForward} title={t('summary.skipped')} subtitle={skipped} testID="skipped" />
        )}
        <HealthRow session={session} />
      </ListCard>
    </Page>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    badge: {
      alignSelf: 'flex-start',
      backgroundColor: palette.accent,
      borderRadius: RADIUS.round,
      padding: SPACE.sm,
    },
  }),
);
