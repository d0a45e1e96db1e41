import type { Unsubscribe } from '@/runtime/ports';

export type Locale = {
  /** The device's first language, as a BCP 47 tag. */
  tag: () => string;
  onChange: (listener: () => void) => Unsubscribe;
};
