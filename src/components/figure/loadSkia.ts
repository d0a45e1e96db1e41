import wasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';

import type { SkiaApi } from '@/figure/skiaApi';

let loading: Promise<SkiaApi> | undefined;
let loaded: SkiaApi | undefined;

async function load(): Promise<SkiaApi> {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: () => Asset.fromModule(wasm).uri });
  // The package binds to CanvasKit as it is imported, so it has to come second.
  loaded = (await import('@shopify/react-native-skia')).Skia;
  return loaded;
}

/** Fetches Skia for the browser, once. It is 8 MB, so no screen waits for it. */
export function loadSkia(): Promise<SkiaApi> {
  loading ??= load();
  return loading;
}

export function skiaIfLoaded(): SkiaApi | undefined {
  return loaded;
}
