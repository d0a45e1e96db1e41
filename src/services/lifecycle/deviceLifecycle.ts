import type { Timer } from '@/runtime/ports';
import { withTimeout } from '@/runtime/timing';

import { onFrontChange } from './foreground';
import type { Lifecycle } from './lifecycle';

const LAST_WORDS_MS = 500;

export function createDeviceLifecycle(timer: Timer): Lifecycle {
  return {
    onFrontChange,
    onCrash(listener) {
      const goDown = ErrorUtils.getGlobalHandler();
      ErrorUtils.setGlobalHandler((error, isFatal) => {
        const passOn = (): void => goDown(error, isFatal);
        withTimeout(timer, LAST_WORDS_MS, listener(error)).then(passOn, passOn);
      });
    },
  };
}
