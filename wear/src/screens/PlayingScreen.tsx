import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ScreenOf } from '@/watch/watchView';

import { Column } from '../components/Column';
import { EdgeRing } from '../components/EdgeRing';
import { Pill } from '../components/Pill';
import { RestGlance } from '../components/RestGlance';
import { StatusRow } from '../components/StatusRow';
import { WorkGlance } from '../components/WorkGlance';
import { useFace } from '../face';

export function PlayingScreen({
  kind,
  glance,
  status,
  figure,
  pause,
  skip,
}: ScreenOf<'work' | 'rest'>): ReactElement {
  const size = useFace().isRound ? { width: 40, height: 40 } : { width: 69 };
  const Glance = kind === 'work' ? WorkGlance : RestGlance;
  return (
    <Column top={18} bottom={9}>
      <EdgeRing {...glance.ring} />
      <StatusRow status={status} />
      <Glance glance={glance} figure={figure} />
      <View style={styles.buttons}>
        <Pill button={pause} ground={kind === 'work' ? 'accent' : 'rest'} {...size} />
        <Pill button={skip} {...size} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: 4, marginTop: 3 } });
