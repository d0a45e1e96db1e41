import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';
import { TabScreen } from '@/components/ui/TabScreen';
import { formatDay } from '@/localization/dates';
import { usePhoneSelector } from '@/store/hooks';
import { selectHasHistory, selectSuggestion, selectToday, selectWorkout } from '@/store/selectors';

import { Greeting } from '../components/Greeting';
import { ResumeCard } from '../components/ResumeCard';
import { FirstSuggestion, Suggestion } from '../components/Suggestion';
import { FirstWeekCard, WeekCard } from '../components/WeekCard';

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const today = usePhoneSelector(selectToday);
  const suggestion = usePhoneSelector(selectSuggestion);
  const isNewcomer = usePhoneSelector((state) => !selectHasHistory(state) && !selectWorkout(state));
  return (
    <TabScreen title={t('tabs.today')} aside={formatDay(t, today, 'short')}>
      <Greeting />
      {isNewcomer ? (
        <>
          <FirstSuggestion course={suggestion} />
          <Section title={t('today.yourWeek')}>
            <FirstWeekCard />
          </Section>
        </>
      ) : (
        <>
          <ResumeCard />
          <WeekCard />
          <Suggestion course={suggestion} />
        </>
      )}
    </TabScreen>
  );
}
