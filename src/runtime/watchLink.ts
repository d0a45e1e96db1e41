import type { WatchSetup } from '@/domain/settings';
import { isOpen } from '@/domain/workout/copy';
import type { CopyMessage } from '@/domain/workout/state';

import { decodeMessage, encodeMessage } from './messages';
import type { LinkTransport } from './ports';
import { createSignal, type Signal } from './signal';

/** The link in the app's own terms. It is the same on every device; only the transport differs. */
export type WatchLink = {
  /** Starts receiving. Attach the listeners first. */
  connect: () => void;
  isReachable: () => boolean;
  /** Sets the watch's last course, with what it needs to start that alone. */
  sendCourse: (setup: WatchSetup) => void;
  sendCopy: (message: CopyMessage) => void;
  queueCopy: (message: CopyMessage) => void;
  sendHeartRate: (bpm: number) => void;
  onCourse: Signal<WatchSetup>['on'];
  onSessionChanged: Signal<CopyMessage>['on'];
  onSessionFinished: Signal<CopyMessage>['on'];
  onHeartRate: Signal<number>['on'];
  onNewerVersion: Signal<void>['on'];
};

export function createWatchLink(transport: LinkTransport): WatchLink {
  const course = createSignal<WatchSetup>();
  const changed = createSignal<CopyMessage>();
  const finished = createSignal<CopyMessage>();
  const heartRate = createSignal<number>();
  const newerVersion = createSignal();

  function receive(text: string): void {
    const message = decodeMessage(text);
    if (message.type === 'copy') (isOpen(message.copy) ? changed : finished).emit(message);
    else if (message.type === 'heartRate') heartRate.emit(message.bpm);
    else if (message.type === 'setup') course.emit(message.setup);
    else if (message.type === 'newerVersion') newerVersion.emit();
  }

  return {
    connect: () => void transport.onMessage(receive),
    isReachable: () => transport.reach() === 'reachable',
    sendCourse: (setup) => transport.publish(encodeMessage({ type: 'setup', setup })),
    sendCopy: (message) => transport.send(encodeMessage({ type: 'copy', ...message })),
    queueCopy: (message) => transport.queue(encodeMessage({ type: 'copy', ...message })),
    sendHeartRate: (bpm) => transport.send(encodeMessage({ type: 'heartRate', bpm })),
    onCourse: course.on,
    onSessionChanged: changed.on,
    onSessionFinished: finished.on,
    onHeartRate: heartRate.on,
    onNewerVersion: newerVersion.on,
  };
}
