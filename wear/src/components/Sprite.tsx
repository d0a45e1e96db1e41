import { type ReactElement, useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import FRAMES from '@/assets/pictures/watchFrames.json';
import { WATCH_SHEETS } from '@/assets/pictures/watchSheets';
import type { WatchFigure } from '@/watch/watchView';

type SheetId = keyof typeof FRAMES;
type Props = WatchFigure & { height: number };

/** Long floor moves have a wider cell. */
export function isWide({ id }: WatchFigure): boolean {
  return FRAMES[id as SheetId].wide;
}

/** Plays a move from its sheet of frames. Give it a `key` that changes with the move, so that it starts over. */
export function Sprite({ id, mirrored, playing, height }: Props): ReactElement {
  const { frames, columns, cellWidth, cellHeight, frameMs, loopFrom, poster } = FRAMES[id as SheetId];
  const [played, setPlayed] = useState(0);

  useEffect(() => {
    if (!playing) return;
    const interval = setInterval(
      () => setPlayed((frame) => (frame + 1 < frames ? frame + 1 : loopFrom)),
      frameMs,
    );
    return () => clearInterval(interval);
  }, [frameMs, frames, loopFrom, playing]);

  const frame = playing ? played : poster;
  const width = (height * cellWidth) / cellHeight;
  return (
    <View aria-hidden style={[styles.window, { width, height }, mirrored && styles.mirrored]}>
      <Image
        source={WATCH_SHEETS[id as SheetId]}
        fadeDuration={0}
        style={{
          width: width * columns,
          height: height * Math.ceil(frames / columns),
          transform: [
            { translateX: -width * (frame % columns) },
            { translateY: -height * Math.floor(frame / columns) },
          ],
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
