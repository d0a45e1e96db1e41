import { Canvas, createPicture, Picture, Skia } from '@shopify/react-native-skia';
import { type ReactElement, useEffect, useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { isInFront, onFrontChange } from '@/services/lifecycle/foreground';

import type { CanvasProps } from './canvasProps';
import { paintFrames } from './paintFrames';

/** Fills its parent. Frames reach Skia through a shared value, so React never renders for one. */
export function SkiaCanvas({ draw, animated }: CanvasProps): ReactElement {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [blank] = useState(() => createPicture(() => undefined));
  const picture = useSharedValue(blank);
  // The music keeps the app alive behind the lock screen, where iOS fires animation frames with no pause.
  const inFront = useSyncExternalStore(onFrontChange, isInFront);

  useEffect(() => {
    if (!inFront || size.width === 0 || size.height === 0) return;
    return paintFrames(() => {
      const recorder = Skia.PictureRecorder();
      draw(
        Skia,
        recorder.beginRecording({ x: 0, y: 0, width: size.width, height: size.height }),
        size,
        animated,
      );
      const next = recorder.finishRecordingAsPicture();
      recorder.dispose();
      // Only the UI thread knows when it has finished with the previous picture.
      picture.modify(<T extends typeof next>(previous: T): T => {
        'worklet';
        previous.dispose();
        return next as T;
      });
    }, animated);
  }, [draw, animated, inFront, size, picture]);

  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <Canvas style={StyleSheet.absoluteFill}>
        <Picture picture={picture} />
      </Canvas>
    </View>
  );
}
