import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { DARK } from '@/theme/palette';
import type { WatchRing } from '@/watch/watchView';

import { useFace } from '../face';

const STROKE = 5;
const COLORS = { work: DARK.accent, rest: DARK.rest, paused: DARK.outline };

/** 266 degrees at radius 91, open at the bottom for the buttons. */
const ARC = { d: 'M29.45 158.06A91 91 0 1 1 162.55 158.06', length: (91 * 266 * Math.PI) / 180 };
const BORDER = {
  d: 'M88 4H136A36 36 0 0 1 172 40V175A36 36 0 0 1 136 211H40A36 36 0 0 1 4 175V40A36 36 0 0 1 40 4H88',
  length: 2 * (96 + 135 + 36 * Math.PI),
};

/** The time left, along the edge. In a rest it is a dash a second. */
export function EdgeRing({ tone, secondsLeft, seconds }: WatchRing): ReactElement {
  const { isRound, width, height } = useFace();
  const { d, length } = isRound ? ARC : BORDER;
  const second = length / seconds;
  const gap = STROKE + 4;
  const dashes = (count: number): number[] =>
    tone === 'rest'
      ? Array.from({ length: count }, (_, index) => [second - gap, index < count - 1 ? gap : length]).flat()
      : [second * count, length];
  const line = { d, fill: 'none', strokeWidth: STROKE, strokeLinecap: 'round' } as const;
  const offset = tone === 'rest' ? -gap / 2 : 0;
  return (
    <View aria-hidden style={styles.edge}>
      <Svg width={width} height={height}>
        <Path {...line} stroke={DARK.track} strokeDasharray={dashes(seconds)} strokeDashoffset={offset} />
        {secondsLeft > 0 && (
          <Path
            {...line}
            stroke={COLORS[tone]}
            strokeDasharray={dashes(secondsLeft)}
            strokeDashoffset={offset}
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ edge: { inset: 0, pointerEvents: 'none', position: 'absolute' } });
