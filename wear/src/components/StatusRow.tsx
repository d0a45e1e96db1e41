import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DARK } from '@/theme/palette';
import type { WatchStatus } from '@/watch/watchView';

import { Pill } from './Pill';
import { Words } from './Words';

export function StatusRow({ status }: { status: WatchStatus }): ReactElement {
  if (status.kind === 'mirror') return <Pill button={status.takeOver} ground="soft" width={90} height={18} />;
  return (
    <View style={styles.row}>
      <View role="img" aria-label={status.heartRateLabel}>
        <Heart size={11} color={DARK.heart} fill={DARK.heart} />
      </View>
      <Words testID="heart-rate" size={12} digits>
        {status.heartRate}
      </Words>
      <View style={styles.divider} />
      <Words size={12} digits>
        {status.kcal}
      </Words>
      <Words size={12} color="secondaryText">
        {status.kcalUnit}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: 2, height: 18 },
  divider: { backgroundColor: DARK.outline, height: 10, marginHorizontal: 2, width: 1 },
});
