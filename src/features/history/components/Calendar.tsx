import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Inline';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Day } from '@/domain/day';
import { weekOf } from '@/domain/progress';
import { formatDay } from '@/localization/dates';
import { usePhoneSelector } from '@/store/hooks';
import { selectCountedDays } from '@/store/selectors';
import { RADIUS, SIZE, SPACE } from '@/theme/metrics';
import { themedStyles } from '@/theme/usePalette';

import { monthStart, weeksOfMonth } from '../calendar';

type Props = { today: Day; selected: Day; onSelect: (day: Day) => void };

/** On a narrower screen, seven thumb-sized days fit only from edge to edge. */
const INSET_FROM_WIDTH = 7 * SIZE.target + 2 * (SPACE.lg + SPACE.xs + 1);

export function Calendar({ today, selected, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const trainedDays = usePhoneSelector(selectCountedDays);
  const first = monthStart(selected);
  const isNarrow = useWindowDimensions().width < INSET_FROM_WIDTH;

  /** Lands on today, or else on the month's last workout. */
  function turnPage(months: number): void {
    const days = weeksOfMonth(monthStart(selected, months))
      .flat()
      .filter((day) => day !== null);
    onSelect(
      days.includes(today)
        ? today
        : (days.findLast((day) => trainedDays.has(day)) ?? monthStart(selected, months)),
    );
  }

  function renderDay(day: Day | null, column: number): ReactElement {
    if (day === null) return <View key={column} style={styles.cell} />;
    const isTrained = trainedDays.has(day);
    const isAhead = day > today && !isTrained;
    const plainColor = day === today ? 'accent' : 'text';
    const number = (
      <Text
        weight={isAhead ? 'Regular' : 'SemiBold'}
        color={isAhead ? 'secondaryText' : isTrained ? 'onAccent' : plainColor}
        digits
        maxFontSizeMultiplier={1.3}
      >
        {day - first + 1}
      </Text>
    );
    // Tomorrow can hold a workout after flying west.
    if (isAhead && day > today + 1) {
      return (
        <View key={column} style={styles.cell}>
          {number}
        </View>
      );
    }
    const date = formatDay(t, day, 'long');
    return (
      <Touchable
        key={column}
        aria-label={isTrained ? t('dates.trained', { date }) : date}
        onPress={() => onSelect(day)}
        style={styles.cell}
      >
        {day === selected && <View style={styles.selection} />}
        <View style={[styles.day, isTrained && styles.trained]}>{number}</View>
      </Touchable>
    );
  }

  return (
    <Card style={[styles.card, isNarrow && styles.edgeToEdge]}>
      <Inline gap={0}>
        <Text variant="heading" role="heading" aria-level={2} style={styles.month}>
          {formatDay(t, first, 'month')}
        </Text>
        <IconButton icon={ChevronLeft} label={t('history.previousMonth')} onPress={() => turnPage(-1)} />
        <IconButton
          icon={ChevronRight}
          label={t('history.nextMonth')}
          disabled={monthStart(selected, 1) > today + 1}
          onPress={() => turnPage(1)}
        />
      </Inline>
      <View aria-hidden style={styles.week}>
        {weekOf(today).map((day) => (
          <Text
            key={day}
            size={12}
            weight="SemiBold"
            centered
            maxFontSizeMultiplier={1.5}
            style={styles.weekday}
          >
            {formatDay(t, day, 'initial')}
          </Text>
        ))}
      </View>
      {weeksOfMonth(selected).map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map(renderDay)}
        </View>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    card: { gap: 0, padding: SPACE.xs, paddingBottom: SPACE.sm },
    edgeToEdge: { borderRadius: 0, marginHorizontal: -SPACE.lg },
    month: { flex: 1, paddingLeft: SPACE.md },
    week: { flexDirection: 'row' },
    weekday: { flex: 1, paddingVertical: SPACE.xs },
    cell: { alignItems: 'center', flex: 1, height: SIZE.target, justifyContent: 'center' },
    selection: {
      borderColor: palette.text,
      borderRadius: RADIUS.round,
      borderWidth: 2,
      height: 42,
      position: 'absolute',
      width: 42,
    },
    day: {
      alignItems: 'center',
      borderRadius: RADIUS.round,
      height: 34,
      justifyContent: 'center',
      width: 34,
    },
    trained: { backgroundColor: palette.accent },
  }),
);
