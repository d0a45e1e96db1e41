import { type Device, DEVICES } from '@/domain/device';
import { type Copy, isDeleted, isOpen, type Result } from '@/domain/workout/copy';
import { compareRuns } from '@/domain/workout/merge';
import type { CopyMessage } from '@/domain/workout/state';

import type { World } from './world';

/** What is known of one workout from outside the apps: from their disks, the air and the user's taps. */
type Entry = {
  best: Result | null;
  deletedBy: Set<Device>;
  turns: Set<number>;
  skippedSteps: Set<number>;
  taps: number;
  stepsTappedSkipOn: Set<number>;
  /** A reinstall may have taken the only copy with it. */
  predatesReinstall: boolean;
};

export type Ledger = {
  entries: Map<string, Entry>;
  /** The newest copy that each device has stored. Open ones lack their steps. */
  stored: Record<Device, Map<string, Copy>>;
  noteReinstall: (device: Device) => void;
};

export function scoreOf(result: Pick<Result, 'kind' | 'activeSec'> | null | undefined): number {
  return result ? (result.kind === 'completed' ? 1_000_000 : 1) + result.activeSec : 0;
}

export function copyMessageIn(text: string): Partial<CopyMessage> {
  return JSON.parse(text);
}

function copiesIn(fileText: string): Copy[] {
  return fileText
    .split('\n')
    .slice(1)
    .flatMap((line) => {
      const record: { copy?: Copy; position?: Copy } = JSON.parse(line);
      return record.copy ?? record.position ?? [];
    });
}

export function keepLedger(world: World): Ledger {
  const entries = new Map<string, Entry>();
  const stored = { phone: new Map<string, Copy>(), watch: new Map<string, Copy>() };

  function entryFor(id: string): Entry {
    const entry = entries.get(id) ?? {
      best: null,
      deletedBy: new Set(),
      turns: new Set(),
      skippedSteps: new Set(),
      taps: 0,
      stepsTappedSkipOn: new Set(),
      predatesReinstall: false,
    };
    entries.set(id, entry);
    return entry;
  }

  function note(device: Device, copy: Copy): void {
    const entry = entryFor(copy.id);
    if (isDeleted(copy)) return void entry.deletedBy.add(device);
    if (scoreOf(copy.result) > scoreOf(entry.best)) entry.best = copy.result;
    entry.turns.add(copy.run.turn);
    if (isOpen(copy)) copy.run.skippedSteps.forEach((step) => entry.skippedSteps.add(step));
  }

  for (const device of DEVICES) {
    const gadget = world[device];
    let lastStartedId = '';
    gadget.on((happening) => {
      if (happening.type === 'sent') {
        const { copy } = copyMessageIn(happening.text);
        if (copy) note(device, copy);
      } else if (happening.type === 'stored') {
        for (const copy of copiesIn(happening.text)) {
          note(device, copy);
          // A month still holds the ended copy of a workout that has been opened again.
          const known = stored[device].get(copy.id);
          const isStale = known && isOpen(known) && !isDeleted(copy) && compareRuns(known.run, copy.run) > 0;
          if (!isStale) stored[device].set(copy.id, copy);
        }
      }
    });
    gadget.onCommand((command) => {
      if (command.type === 'start') lastStartedId = command.id;
      const entry = entryFor('id' in command ? command.id : lastStartedId);
      if (['start', 'retryStart', 'tap', 'move'].includes(command.type)) entry.taps += 1;
      const { workout } = gadget.screen();
      if (workout && command.type === 'interrupt' && workout.role !== 'leading')
        entryFor(workout.id).taps += 1;
      if (workout && command.type === 'tap' && command.kind === 'skip')
        entry.stepsTappedSkipOn.add(workout.stepIndex);
    });
  }

  function noteReinstall(device: Device): void {
    stored[device].clear();
    entries.forEach((entry) => (entry.predatesReinstall = true));
  }

  return { entries, stored, noteReinstall };
}
