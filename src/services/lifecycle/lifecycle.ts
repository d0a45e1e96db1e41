export type Lifecycle = {
  onForeground: (listener: () => void) => void;
  /** An error that nothing caught. The app is given a moment for the returned promise before it goes down. */
  onCrash: (listener: (error: unknown) => Promise<void>) => void;
};
