import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WatchFigure, WatchGlance } from '@/watch/watchView';

import { useFace } from '../face';
import { sizeToFit } from '../fit';

import { NextLine } from './NextLine';
import { isWide, Sprite } from './Sprite';
import { Words } from './Words';

export function WorkGlance({ glance, figure }: { glance: WatchGlance; figure: WatchFigure }): ReactElement {
  const { isRound } = useFace();
  const nameWidth = isRound ? 130 : 152;
  const oneLineSize = sizeToFit(glance.name, nameWidth, isRound ? 19 : 20);
  const takesTwoLines = oneLineSize < 15;
  const isTight = takesTwoLines && isRound;
  const roomyHeight = isRound || isWide(figure) ? 54 : 62;
  const digitSize = isTight || isWide(figure) ? 42 : 52;
  return (
    <>
      <Words
        testID="move-name"
        role="heading"
        size={takesTwoLines ? 15 : oneLineSize}
        style={takesTwoLines && { width: nameWidth - 8 }}
      >
        {glance.name}
      </Words>
      <View style={styles.middle}>
        <Sprite key={glance.name} {...figure} height={isTight ? 46 : roomyHeight} />
        <View>
          <Words
            testID="countdown"
            size={digitSize}
            weight="ExtraBold"
            digits
            style={{ marginVertical: digitSize * -0.17 }}
          >
            {glance.countdown}
          </Words>
          <Words
            testID="move-progress"
            size={12}
            color="secondaryText"
            digits
            style={{ width: digitSize * 1.3 }}
          >
            {glance.progress}
          </Words>
        </View>
      </View>
      <NextLine {...glance} />
    </>
  );
}

const styles = StyleSheet.create({ middle: { alignItems: 'center', flexDirection: 'row', gap: 2 } });
