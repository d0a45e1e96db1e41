import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ScreenOf } from '@/watch/watchView';

import { Column } from '../components/Column';
import { EdgeRing } from '../components/EdgeRing';
import { NextLine } from '../components/NextLine';
import { Pill } from '../components/Pill';
import { Words } from '../components/Words';
import { sizeToFit } from '../fit';

/** Resume lies where Pause was, so that a double tap cannot hit End. */
export function PausedScreen({
  glance,
  title,
  countdownUnit,
  secondary,
  primary,
}: ScreenOf<'paused'>): ReactElement {
  const quiet = { size: 12, color: 'secondaryText' } as const;
  return (
    <Column top={21} bottom={15}>
      <EdgeRing {...glance.ring} />
      <View style={styles.words}>
        <Words role="heading" size={sizeToFit(title, 98, 17)} weight="ExtraBold">
          {title}
        </Words>
        <Words {...quiet}>
          <Words {...quiet} testID="move-progress">
            {glance.progress}
          </Words>
          {' · '}
          <Words {...quiet} testID="countdown">
            {glance.countdown}
          </Words>
          {` ${countdownUnit}`}
        </Words>
        <Words testID="move-name" size={sizeToFit(glance.name, 150, 14)}>
          {glance.name}
        </Words>
        <NextLine {...glance} />
      </View>
      <View style={styles.secondary}>
        {secondary.map((button) => (
          <Pill key={button.action} button={button} width={76} height={38} />
        ))}
      </View>
      <Pill button={primary} ground="accent" width={108} height={42} />
    </Column>
  );
}

const styles = StyleSheet.create({
  words: { gap: 0.5 },
  secondary: { flexDirection: 'row', gap: 4, marginBottom: 1 },
});
