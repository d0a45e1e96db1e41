import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFace } from '../face';

/** A screen's rows, spread from top to bottom. The margins are those of the round face. */
export function Column({
  top,
  bottom,
  children,
}: PropsWithChildren<{ top: number; bottom: number }>): ReactElement {
  const margins = useFace().isRound ? { paddingTop: top, paddingBottom: bottom } : styles.rectangular;
  return <View style={[styles.column, margins]}>{children}</View>;
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', flex: 1, justifyContent: 'space-between' },
  rectangular: { paddingVertical: 15 },
});
