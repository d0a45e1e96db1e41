import { router, useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { TabScreen } from '@/components/ui/TabScreen';
import { Text } from '@/components/ui/Text';
import type { Day } from '@/domain/day';
import { usePhoneSelector } from '@/store/hooks';
import { selectHasHistory, selectToday } from '@/store/selectors';

import { Calendar } from '../components/Calendar';
import { DaySessions } from '../components/DaySessions';
import { GoalCard } from '../components/GoalCard';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const today = usePhoneSelector(selectToday);
  const hasHistory = usePhoneSelector(selectHasHistory);
  // Null follows today over midnight.
  const [picked, setPicked] = useState<Day | null>(null);
  const selected = picked ?? today;

  useFocusEffect(useCallback(() => () => setPicked(null), []));

  return (
    <TabScreen title={t('tabs.history')}>
      <GoalCard />
      {!hasHistory && (
        <Card>
          <View>
            <Text variant="heading" centered>
              {t('history.empty')}
            </Text>
            <Text centered>{t('history.emptyNote')}</Text>
          </View>
          <Button label={t('history.browse')} onPress={() => router.navigate('/courses')} />
        </Card>
      )}
      <Calendar today={today} selected={selected} onSelect={(day) => setPicked(day === today ? null : day)} />
      {hasHistory && <DaySessions day={selected} />}
    </TabScreen>
  );
}
