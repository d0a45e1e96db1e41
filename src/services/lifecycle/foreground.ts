import { AppState } from 'react-native';

import type { Unsubscribe } from '@/runtime/ports';

export function onForeground(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}
