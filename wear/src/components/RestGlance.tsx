import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WatchFigure, WatchGlance } from '@/watch/watchView';

import { sizeToFit } from '../fit';

import { isWide, Sprite } from './Sprite';
import { Words } from './Words';

const NAME_WIDTH = 86;

/** Large enough to read from the floor, as long as its longest word fits and the whole takes three lines at most. */
function nameSize(name: string): number {
  const words = name.match(/[!-~]+/g) ?? [];
  const inTwoLines = sizeToFit(name, NAME_WIDTH * 1.6, 21);
  return Math.min(Math.max(14, inTwoLines), ...words.map((word) => sizeToFit(word, NAME_WIDTH - 8, 21)));
}

export function RestGlance({ glance, figure }: { glance: WatchGlance; figure: WatchFigure }): ReactElement {
  return (
    <>
      <View testID="caption" style={styles.line}>
        <Words testID="move-name" role="heading" size={15} color="rest">
          {glance.name}
        </Words>
        <Words testID="countdown" size={26} weight="ExtraBold" color="rest" digits>
          {glance.countdown}
        </Words>
      </View>
      <View style={styles.preview}>
        <View style={styles.figure}>
          <Sprite {...figure} height={isWide(figure) ? 38 : 56} />
        </View>
        <View style={styles.words}>
          <View style={styles.line}>
            <Words size={12} color="rest">
              {glance.nextLabel}
            </Words>
            <Words testID="move-progress" size={12} color="secondaryText" digits>
              {glance.progress}
            </Words>
          </View>
          <Words testID="next-move" size={nameSize(glance.next)} weight="ExtraBold" style={styles.name}>
            {glance.next}
          </Words>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'baseline', flexDirection: 'row', gap: 5 },
  preview: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: 2, paddingBottom: 4 },
  figure: { alignItems: 'center', width: 70 },
  words: { width: NAME_WIDTH },
  name: { textAlign: 'left' },
});
