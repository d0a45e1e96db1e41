export type Lifecycle = {
  /** The app has come to the front, or has left it for another app or the lock screen. */
  onFrontChange: (listener: (inFront: boolean) => void) => void;
  /** An error that nothing caught. The app is given a moment for the returned promise before it goes down. */
  onCrash: (listener: (error: unknown) => Promise<void>) => void;
};
