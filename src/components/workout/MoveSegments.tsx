import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { countMoves, moveFractionAt, moveNumberAt, type Place } from '@/domain/steps';
import { themedStyles } from '@/theme/usePalette';

/** A segment a move, filling as the workout goes. */
export function MoveSegments({ place, height }: { place: Place; height: number }): ReactElement {
  const styles = useStyles();
  const movesDone = moveNumberAt(place) - 1 + moveFractionAt(place);
  return (
    <View aria-hidden style={[styles.bar, { height }]}>
      {Array.from({ length: countMoves(place.steps) }, (_, index) => (
        <View key={index} style={styles.segment}>
          {movesDone > index && (
            <View style={[styles.done, { width: `${Math.min(1, movesDone - index) * 100}%` }]} />
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    bar: { flexDirection: 'row', gap: 3 },
    segment: { backgroundColor: palette.track, borderRadius: 4, flex: 1, overflow: 'hidden' },
    done: { backgroundColor: palette.accent, height: '100%' },
  }),
);
