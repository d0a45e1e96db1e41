import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DARK } from '@/theme/palette';
import type { ScreenOf } from '@/watch/watchView';

import { Column } from '../components/Column';
import { Pill } from '../components/Pill';
import { Words } from '../components/Words';

export function SummaryScreen({
  title,
  duration,
  durationUnit,
  stats,
  done,
}: ScreenOf<'summary'>): ReactElement {
  return (
    <Column top={22} bottom={14}>
      <View style={styles.title}>
        <Check size={14} color={DARK.accent} strokeWidth={3} />
        <Words role="heading" size={14} color="accent">
          {title}
        </Words>
      </View>
      <View style={styles.duration}>
        <Words testID="summary-duration" size={40} weight="ExtraBold" digits>
          {duration}
        </Words>
        <Words size={13} color="secondaryText">
          {durationUnit}
        </Words>
      </View>
      <View style={styles.stats}>
        {stats.map(({ value, label }) => (
          <View key={label} accessible>
            <Words size={18} digits>
              {value}
            </Words>
            <Words size={12} weight="Regular" color="secondaryText">
              {label}
            </Words>
          </View>
        ))}
      </View>
      <Pill button={done} ground="accent" width={92} />
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { alignItems: 'center', flexDirection: 'row', gap: 3 },
  duration: { alignItems: 'baseline', flexDirection: 'row', gap: 4 },
  stats: { flexDirection: 'row', gap: 12, marginBottom: 4 },
});
