import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Inline';
import { Text } from '@/components/ui/Text';
import { WeekStrip } from '@/components/workout/WeekStrip';
import { marksDay } from '@/domain/progress';
import type { Session } from '@/domain/workout/view';
import { usePhoneSelector } from '@/store/hooks';
import { selectStreak, selectStreakWithout } from '@/store/selectors';
import { SPACE } from '@/theme/metrics';

export function StreakChange({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const before = usePhoneSelector((state) => selectStreakWithout(state, session.id));
  const after = usePhoneSelector(selectStreak);
  return (
    <Card>
      <Inline accessible apart testID="streak-change" style={styles.inset}>
        <Inline>
          <Icon icon={Flame} color="accent" filled />
          <Text variant="label">{t('summary.streak')}</Text>
        </Inline>
        <Inline gap={SPACE.xs} style={styles.change}>
          {after !== before && <Text size={20} weight="SemiBold" digits>{`${before} → `}</Text>}
          <Text variant="title" color="accent" digits>
            {after}
          </Text>
          <Text weight="SemiBold" color="accent">
            {t('summary.daysUnit', { count: after })}
          </Text>
        </Inline>
      </Inline>
      <WeekStrip />
      {!marksDay(session) && (
        <Text variant="small" style={styles.inset}>
          {t('summary.tooShort')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACE.xs },
  change: { alignItems: 'baseline' },
});
