import type { WatchSetup } from '@/domain/settings';
import type { Runtime } from '@/runtime/runtime';
import { openWatchSetupFile } from '@/storage/smallFiles';

export type SetupKeeper = {
  load: () => Promise<void>;
  /** Null until the phone has sent one. */
  current: () => WatchSetup | null;
};

/** Holds on to what the phone last sent, so that the watch can start with no phone near. */
export function keepSetup(runtime: Runtime, onChange: () => void): SetupKeeper {
  const file = openWatchSetupFile(runtime.shelf);
  const write = (): Promise<void> => file.update(() => (setup ? [setup] : []));
  let setup: WatchSetup | null = null;

  function adopt(next: WatchSetup): void {
    setup = next;
    const { vibrationOn, weightKg } = next;
    runtime.act({
      type: 'prefer',
      preferences: weightKg === null ? { vibrationOn } : { vibrationOn, weightKg },
    });
    onChange();
  }

  runtime.link.onCourse((sent) => {
    adopt(sent);
    void runtime.save(write);
  });

  return {
    async load() {
      const [stored] = await file.read().catch(() => []);
      if (stored) adopt(stored);
    },
    current: () => setup,
  };
}
