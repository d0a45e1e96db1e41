import type { SkCanvas, SkSize } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';

import type { SkiaApi } from '@/figure/skiaApi';

export type Draw = (skia: SkiaApi, canvas: SkCanvas, size: SkSize, animated: boolean) => void;

export type CanvasProps = {
  /** Called whenever it changes, and on every frame while `animated`. */
  draw: Draw;
  animated: boolean;
  /** Shown in a browser until Skia has loaded. */
  placeholder?: ReactNode;
};
