export type UsageSink = {
  /** Adds a count to the next batch. */
  track: (name: string, count: number) => void;
  /** Sends the batch and forgets it, whether or not that worked. Rejects when it did not. */
  flush: () => Promise<void>;
};
