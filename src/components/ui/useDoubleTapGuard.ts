import { useEffect, useLayoutEffect, useState } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { DOUBLE_TAP_MS } from '@/domain/device';
import { createSignal } from '@/runtime/signal';

export const sheetClosings = createSignal();

/** A style that ignores taps for a moment after its view has come under the finger: as it appears, or as a sheet closes. */
export function useDoubleTapGuard(): ViewStyle | null {
  const [exposures, setExposures] = useState(1);
  const [waitedOut, setWaitedOut] = useState(0);

  useLayoutEffect(() => sheetClosings.on(() => setExposures((count) => count + 1)), []);
  useEffect(() => {
    const timeout = setTimeout(() => setWaitedOut(exposures), DOUBLE_TAP_MS);
    return () => clearTimeout(timeout);
  }, [exposures]);

  return waitedOut < exposures ? styles.deaf : null;
}

const styles = StyleSheet.create({ deaf: { pointerEvents: 'none' } });
