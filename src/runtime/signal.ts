import type { Unsubscribe } from './ports';

export type Signal<T> = {
  on: (listener: (value: T) => void) => Unsubscribe;
  emit: (value: T) => void;
};

export function createSignal<T = void>(): Signal<T> {
  const listeners = new Set<(value: T) => void>();
  return {
    on(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
  };
}
