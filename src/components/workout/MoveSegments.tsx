import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { countMoves, moveFractionAt, moveNumberAt, type Place } from '@/domain/steps';
import { themedStyles } from '@/theme/usePalette';

const Segment = memo(function Segment({ done }: { done: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.segment}>
      {done > 0 && <View style={[styles.done, { width: `${done * 100}%` }]} />}
    </View>
  );
});

/** A segment a move, filling as the workout goes. */
export function MoveSegments({ place, height }: { place: Place; height: number }): ReactElement {
  const styles = useStyles();
  const movesDone = moveNumberAt(place) - 1 + moveFractionAt(place);
  return (
    <View aria-hidden style={[styles.bar, { height }]}>
      {Array.from({ length: countMoves(place.steps) }, (_, index) => (
        <Segment key={index} done={Math.min(1, Math.max(0, movesDone - index))} />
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
