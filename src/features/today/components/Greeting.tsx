import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Coach } from '@/components/workout/Coach';
import { HeroCard, HeroTitle } from '@/components/workout/HeroCard';
import { usePhoneSelector } from '@/store/hooks';
import { selectCountedDays, selectHasHistory, selectToday, selectWorkout } from '@/store/selectors';

import { greetingLine, timeOfDay } from '../greeting';

const ICONS = { morning: Sunrise, day: Sun, evening: Moon };

export function Greeting(): ReactElement {
  const { t } = useTranslation();
  const time = usePhoneSelector((state) => timeOfDay(state.moment.hour));
  const line = usePhoneSelector((state) =>
    greetingLine({
      hasOpenWorkout: selectWorkout(state) !== null,
      hasHistory: selectHasHistory(state),
      trainedToday: selectCountedDays(state).has(selectToday(state)),
      hour: state.moment.hour,
    }),
  );
  return (
    <HeroCard
      height={224}
      picture={<Coach figureId="greeting" motion="ambient" style={StyleSheet.absoluteFill} />}
    >
      <Icon icon={ICONS[time]} size={22} color="accent" />
      <HeroTitle level={2}>{t(`today.${time}`)}</HeroTitle>
      <Text>{t(`today.${line}`)}</Text>
    </HeroCard>
  );
}
