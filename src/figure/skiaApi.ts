import type { Skia } from '@shopify/react-native-skia';

/** Painters are handed Skia, because in a browser and in Node it exists only once CanvasKit has loaded. */
export type SkiaApi = typeof Skia;
