import { type ReactElement, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import type { CanvasProps, Draw } from './canvasProps';
import { loadSkia, skiaIfLoaded } from './loadSkia';
import { paintFrames } from './paintFrames';

const MAX_DENSITY = 2;

/** Fills its parent. It paints in software: WebGL crawls without a GPU, and a page gets only 16 contexts. */
export function SkiaCanvas({ draw, animated, placeholder }: CanvasProps): ReactElement {
  const element = useRef<HTMLCanvasElement>(null);
  const painted = useRef<{ draw: Draw; size: object }>(null);
  const [skia, setSkia] = useState(skiaIfLoaded);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const density = Math.min(PixelRatio.get(), MAX_DENSITY);
  const width = Math.round(size.width * density);
  const height = Math.round(size.height * density);

  useEffect(() => {
    void loadSkia().then(setSkia);
  }, []);

  useLayoutEffect(() => {
    const context = element.current?.getContext('2d');
    if (!skia || !context || width === 0 || height === 0) return;
    // Stopping leaves the last frame as it is.
    if (!animated && painted.current?.draw === draw && painted.current.size === size) return;
    painted.current = { draw, size };
    const surface = skia.Surface.Make(width, height);
    if (!surface) return;
    const canvas = surface.getCanvas();
    const snapshot = surface.makeImageSnapshot();
    const format = snapshot.getImageInfo();
    snapshot.dispose();
    canvas.scale(density, density);

    const stop = paintFrames(() => {
      canvas.clear(skia.Color('transparent'));
      draw(skia, canvas, size, animated);
      const pixels = new Uint8ClampedArray(canvas.readPixels(0, 0, format)?.buffer as ArrayBuffer);
      context.putImageData(new ImageData(pixels, width, height), 0, 0);
    }, animated);
    return () => {
      stop();
      surface.dispose();
    };
  }, [skia, draw, animated, size, density, width, height]);

  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      {skia ? (
        <canvas ref={element} width={width} height={height} style={{ width: '100%', height: '100%' }} />
      ) : (
        placeholder
      )}
    </View>
  );
}
