import { AppState } from 'react-native';

import type { Unsubscribe } from '@/runtime/ports';

export function isInFront(): boolean {
  return AppState.currentState !== 'background';
}

export function onFrontChange(listener: (inFront: boolean) => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', () => listener(isInFront()));
  return () => subscription.remove();
}
