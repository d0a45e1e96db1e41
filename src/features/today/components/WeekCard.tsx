import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Inline';
import { Text } from '@/components/ui/Text';
import { WeekStrip } from '@/components/workout/WeekStrip';
import { usePhoneSelector } from '@/store/hooks';
import { selectDaysThisWeek, selectStreak } from '@/store/selectors';
import { SPACE } from '@/theme/metrics';

/** For a newcomer, who has no figures yet. */
export function FirstWeekCard(): ReactElement {
  const { t } = useTranslation();
  const goal = usePhoneSelector((state) => state.settings.weeklyGoalDays);
  return (
    <Card>
      <Inline apart style={styles.heading}>
        <Text variant="label">{t('progress.begin')}</Text>
        <Text size={14}>{t('progress.goal', { days: t('common.days', { count: goal }) })}</Text>
      </Inline>
      <WeekStrip />
    </Card>
  );
}

export function WeekCard(): ReactElement {
  const streak = usePhoneSelector(selectStreak);
  const done = usePhoneSelector(selectDaysThisWeek);
  const goal = usePhoneSelector((state) => state.settings.weeklyGoalDays);
  return (
    <Card>
      <Inline apart style={styles.heading}>
        <Inline gap={6}>
          <Icon icon={Flame} color={streak > 0 ? 'accent' : 'secondaryText'} filled={streak > 0} />
          <Text variant="heading" style={styles.streak}>
            <Trans
              i18nKey="progress.streak"
              count={streak}
              components={{ n: <Text variant="heading" testID="streak" /> }}
            />
          </Text>
        </Inline>
        <Text size={14}>
          <Trans
            i18nKey="progress.week"
            count={goal}
            values={{ done }}
            components={{ n: <Text size={14} weight="SemiBold" color="text" /> }}
          />
        </Text>
      </Inline>
      <WeekStrip />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACE.xs, rowGap: 0 },
  streak: { flexShrink: 1 },
});
