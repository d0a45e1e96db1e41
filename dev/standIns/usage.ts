import type { Timer } from '@/runtime/ports';
import type { UsageSink } from '@/services/usage/usageSink';

export type SinkMode = 'works' | 'fails' | 'slow';
type Count = { name: string; count: number };
export type UsageStandIn = { mode: SinkMode; received: Count[]; flushes: number; sink: UsageSink };

/** Longer than the app waits. */
const SLOW_MS = 8000;

export function createUsageStandIn(timer: Timer, onChange?: () => void): UsageStandIn {
  const batch: Count[] = [];
  const standIn: UsageStandIn = {
    mode: 'works',
    received: [],
    flushes: 0,
    sink: {
      track: (name, count) => void batch.push({ name, count }),
      async flush() {
        const { mode } = standIn;
        const sent = batch.splice(0);
        standIn.flushes += 1;
        if (mode === 'slow') await new Promise<void>((resolve) => timer.after(SLOW_MS, resolve));
        if (mode !== 'works') throw new Error('The sink did not take the batch');
        standIn.received.push(...sent);
        onChange?.();
      },
    },
  };
  return standIn;
}
