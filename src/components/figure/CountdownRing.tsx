import { type ReactElement, useCallback, useLayoutEffect } from 'react';
import { View } from 'react-native';
import { Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';

import type { Draw } from './canvasProps';
import { paintRing, type RingLook } from './paintRing';
import { SkiaCanvas } from './SkiaCanvas';

type Props = RingLook & { elapsedMs: number; running: boolean };

// The glide is the clock itself: skipping it would show a second too few.
const ONE_SECOND = { duration: 1000, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

export function CountdownRing(props: Props): ReactElement {
  const { size, stroke, seconds, elapsedMs, running, dashed, color, trackColor } = props;
  const secondsLeft = seconds - elapsedMs / 1000;
  const gliding = useSharedValue(secondsLeft);

  useLayoutEffect(() => {
    gliding.set(secondsLeft);
    if (running) gliding.set(withTiming(secondsLeft - 1, ONE_SECOND));
  }, [gliding, secondsLeft, running]);

  const stoppedAt = running ? undefined : secondsLeft;
  const draw = useCallback<Draw>(
    (skia, canvas) => {
      const look = { size, stroke, seconds, dashed, color, trackColor };
      paintRing(skia, canvas, look, Math.min(seconds, Math.max(0, stoppedAt ?? gliding.get())));
    },
    [size, stroke, seconds, dashed, color, trackColor, stoppedAt, gliding],
  );

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <SkiaCanvas draw={draw} animated={running} />
    </View>
  );
}
