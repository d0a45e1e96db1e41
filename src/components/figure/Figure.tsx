import { Image } from 'expo-image';
import { type ReactElement, useCallback, useMemo } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { STILLS } from '@/assets/pictures/stills';
import type { Side } from '@/domain/course';
import { paintScene } from '@/figure/drawing/paint';
import { PALETTES } from '@/figure/drawing/palette';
import type { FigureId } from '@/figure/figureId';
import { playbackOf } from '@/figure/playback';
import type { Scheme } from '@/theme/palette';

import type { Draw } from './canvasProps';
import { SkiaCanvas } from './SkiaCanvas';

type Props = {
  figureId: FigureId;
  side?: Side;
  playing: boolean;
  scheme: Scheme;
  matColor: string;
  style?: StyleProp<ViewStyle>;
};

/** The coach, as large as her whole move fits the view, with her mat on its bottom edge. */
export function Figure({ figureId, side, playing, scheme, matColor, style }: Props): ReactElement {
  const nextFrame = useMemo(() => playbackOf(figureId, side), [figureId, side]);

  const draw = useCallback<Draw>(
    (skia, canvas, size, animated) => {
      const { scene, ...placing } = nextFrame(performance.now(), animated);
      paintScene(skia, canvas, scene, { ...placing, size, palette: PALETTES[scheme], matColor });
    },
    [nextFrame, scheme, matColor],
  );

  const still = (
    <Image
      source={STILLS[figureId][scheme]}
      contentFit="contain"
      contentPosition="bottom"
      accessibilityLabel=""
      style={[styles.still, side === 'right' && styles.mirrored]}
    />
  );
  return (
    <View aria-hidden style={[styles.untouchable, style]}>
      <SkiaCanvas draw={draw} animated={playing} placeholder={still} />
    </View>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
  // Wider than a narrow view, so that she is as tall in the still as she will be on the canvas.
  still: { alignSelf: 'center', aspectRatio: 4 / 3, height: '100%' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
