import type { Reach, Vibration } from '@/domain/device';
import type { HealthAccess, HealthEntry } from '@/domain/health';
import type { KeyValue } from '@/storage/keyValue';

export type Unsubscribe = () => void;

/** A monotonic clock in milliseconds, with one-shot alarms on it. */
export type Timer = {
  now: () => number;
  after: (delayMs: number, callback: () => void) => Unsubscribe;
};

export type Clock = {
  /** Epoch milliseconds. The user can change it, so it gives dates and the 24 hours only. */
  wallMs: () => number;
  /** Minutes that local time is ahead of UTC at that instant. */
  utcOffsetMinutes: (wallMs: number) => number;
  /** Paces the workout and the mirror's countdown. */
  workout: Timer;
  /** Paces resends, retries and time-outs. */
  timeouts: Timer;
};

/** Carries strings to the other device. No call throws: what cannot be delivered is lost, and resent later. */
export type LinkTransport = {
  reach: () => Reach;
  onReach: (listener: (reach: Reach) => void) => Unsubscribe;
  /** Asks the system to open the watch app. Does nothing on a watch. */
  wake: () => void;
  /** Now or never. */
  send: (text: string) => void;
  /** Delivered when the link returns, even if this app has closed by then. */
  queue: (text: string) => void;
  /** Like `queue`, but only the newest value is kept. Phone to watch only. */
  publish: (text: string) => void;
  /** Reports all three kinds. What arrived before the first listener is handed to it. */
  onMessage: (listener: (text: string) => void) => Unsubscribe;
};

export type HealthPort = {
  /** Never prompts. */
  getAccess: () => Promise<HealthAccess>;
  requestAccess: () => Promise<HealthAccess>;
  /** Null without access or without a weight. */
  getBodyWeightKg: () => Promise<number | null>;
  /** Rejects when the entry was not written. */
  writeWorkout: (entry: HealthEntry) => Promise<void>;
};

/** All that the workout needs from a device, phone or watch. */
export type Ports = {
  storage: KeyValue;
  clock: Clock;
  transport: LinkTransport;
  health: HealthPort;
  vibrate: (vibration: Vibration) => void;
  /** A random UUID. */
  newId: () => string;
};
