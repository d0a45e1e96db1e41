import { type Copy, type Held, isOpen } from '@/domain/workout/copy';
import { mergeHeld } from '@/domain/workout/merge';

import { createHistory, type Loaded, monthOf } from './history';
import { createInOrder } from './inOrder';
import { createOpenWorkouts } from './openWorkouts';
import type { Shelf } from './shelf';

/** `held` is null for a copy that is to be forgotten. */
type Change = { copy: Copy; held: Held | null };

export type WorkoutStore = {
  /** What is open, and history from `fromMonth` on. Never rejects: it returns what it could read. */
  load: (fromMonth: string) => Promise<Loaded>;
  readMonth: (month: string) => Promise<readonly Held[]>;
  stage: (held: Held) => void;
  stageForgetting: (copy: Copy) => void;
  hasStaged: () => boolean;
  /** Resolves once all that was staged before the call is stored. What fails stays staged. */
  flush: () => Promise<void>;
};

const UNREAD: Loaded = { records: [], digests: [], complete: false };

export function createWorkoutStore(shelf: Shelf): WorkoutStore {
  const openWorkouts = createOpenWorkouts(shelf);
  const history = createHistory(shelf);
  const inOrder = createInOrder();
  const staged = new Map<string, Change>();

  function stage(held: Held): void {
    staged.set(held.copy.id, { copy: held.copy, held });
  }

  async function load(fromMonth: string): Promise<Loaded> {
    const open = await openWorkouts.read().catch(() => null);
    const openMonths = open?.map(({ copy }) => monthOf(copy.startedAt)) ?? [];
    const past = await history
      .load((month) => month >= fromMonth || openMonths.includes(month))
      .catch(() => UNREAD);
    const byId = new Map(past.records.map((held) => [held.copy.id, held]));
    for (const held of open ?? []) {
      const merged = mergeHeld(held, byId.get(held.copy.id));
      byId.set(held.copy.id, merged);
      // Its move into history was cut short.
      if (!isOpen(merged.copy) && !staged.has(held.copy.id)) stage(merged);
    }
    return { records: [...byId.values()], digests: past.digests, complete: past.complete && open !== null };
  }

  /** Files each closed copy under its month, and returns those for which that worked. */
  async function file(closed: readonly Change[]): Promise<Change[]> {
    const filed: Change[] = [];
    for (const month of new Set(closed.map(({ copy }) => monthOf(copy.startedAt)))) {
      const changes = closed.filter(({ copy }) => monthOf(copy.startedAt) === month);
      const forgottenIds = changes.filter(({ held }) => !held).map(({ copy }) => copy.id);
      await history
        .writeMonth(
          month,
          changes.flatMap(({ held }) => held ?? []),
          forgottenIds,
        )
        .then(
          () => filed.push(...changes),
          () => undefined,
        );
    }
    return filed;
  }

  // History first and the open key second: a kill in between leaves both, and loading merges them.
  async function flush(): Promise<void> {
    const changes = [...staged.values()];
    if (changes.length === 0) return;
    const closed = changes.filter(({ copy }) => !isOpen(copy));
    const filed = await file(closed);
    const unfiled = changes.filter((change) => !filed.includes(change));
    await openWorkouts.write(
      unfiled.flatMap(({ held }) => held ?? []),
      filed.map(({ copy }) => copy.id),
    );
    for (const change of changes) {
      const isStored = isOpen(change.copy) || filed.includes(change);
      if (isStored && staged.get(change.copy.id) === change) staged.delete(change.copy.id);
    }
    if (filed.length < closed.length) throw new Error('A month of history could not be written');
  }

  return {
    load: (fromMonth) => inOrder(() => load(fromMonth)),
    readMonth: history.readMonth,
    stage,
    stageForgetting: (copy) => staged.set(copy.id, { copy, held: null }),
    hasStaged: () => staged.size > 0,
    flush: () => inOrder(flush),
  };
}
