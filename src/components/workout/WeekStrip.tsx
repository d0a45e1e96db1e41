import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { weekOf } from '@/domain/progress';
import { formatDay } from '@/localization/dates';
import { usePhoneSelector } from '@/store/hooks';
import { selectCountedDays, selectToday } from '@/store/selectors';
import { RADIUS, SPACE } from '@/theme/metrics';
import { themedStyles } from '@/theme/usePalette';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function WeekStrip(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = usePhoneSelector(selectToday);
  const trainedDays = usePhoneSelector(selectCountedDays);
  return (
    <View style={styles.week}>
      {weekOf(today).map((day) => {
        const date = formatDay(t, day, 'long');
        const isTrained = trainedDays.has(day);
        return (
          <View
            key={day}
            accessible
            role="img"
            aria-label={isTrained ? t('dates.trained', { date }) : date}
            style={[styles.day, day === today && styles.today, isTrained && styles.trained]}
          >
            {isTrained ? (
              <Icon icon={Check} size={18} color="onAccent" />
            ) : (
              <Text
                size={13}
                weight="SemiBold"
                color={day === today ? 'accent' : undefined}
                maxFontSizeMultiplier={1.4}
              >
                {formatDay(t, day, 'initial')}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    week: { flexDirection: 'row', justifyContent: 'space-between', padding: SPACE.xs, paddingTop: 0 },
    day: {
      alignItems: 'center',
      backgroundColor: palette.inset,
      borderRadius: RADIUS.round,
      height: 34,
      justifyContent: 'center',
      width: 34,
    },
    today: { backgroundColor: palette.clear, borderColor: palette.accent, borderWidth: 2 },
    trained: { backgroundColor: palette.accent },
  }),
);
