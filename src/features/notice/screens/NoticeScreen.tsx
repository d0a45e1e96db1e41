import Hand from 'lucide-react-native/icons/hand';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { Stage } from '@/components/workout/Stage';
import { usePhoneDispatch } from '@/store/hooks';
import { acceptNotice } from '@/store/settings';
import { RADIUS, SPACE } from '@/theme/metrics';
import { themedStyles } from '@/theme/usePalette';

const POINTS = [
  { key: 'doctor', icon: Stethoscope },
  { key: 'pain', icon: Hand },
  { key: 'data', icon: ShieldCheck },
] as const;

export function NoticeScreen({ isFirstLaunch = false }: { isFirstLaunch?: boolean }): ReactElement {
  const { t } = useTranslation();
  const dispatch = usePhoneDispatch();
  const styles = useStyles();
  return (
    <Page
      exit={isFirstLaunch ? undefined : 'back'}
      hero={<Stage cast={[{ figureId: 'seated', motion: 'ambient' }]} style={styles.hero} />}
      footer={
        isFirstLaunch ? (
          <Button label={t('notice.accept')} onPress={() => dispatch(acceptNotice())} />
        ) : undefined
      }
    >
      <View style={styles.title}>
        <Text variant="eyebrow" color="accent">
          Onemat
        </Text>
        <Text variant="display" role="heading">
          {t(isFirstLaunch ? 'notice.welcome' : 'notice.title')}
        </Text>
      </View>
      {POINTS.map(({ key, icon }) => (
        <View key={key} style={styles.point}>
          <View style={styles.badge}>
            <Icon icon={icon} color="accent" />
          </View>
          <View style={styles.words}>
            <Text variant="label">{t(`notice.${key}Title`)}</Text>
            <Text>{t(`notice.${key}`)}</Text>
          </View>
        </View>
      ))}
    </Page>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    hero: { height: 210 },
    title: { gap: SPACE.xs, paddingVertical: SPACE.xs },
    point: { alignItems: 'flex-start', flexDirection: 'row', gap: SPACE.lg, paddingBottom: SPACE.sm },
    badge: { backgroundColor: palette.soft, borderRadius: RADIUS.sm, padding: 10 },
    words: { flex: 1, gap: 2 },
  }),
);
