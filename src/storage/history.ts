import * as v from 'valibot';

import { countedDays, coursesByRecency, type MonthDigest } from '@/domain/progress';
import { type Held, isDeleted } from '@/domain/workout/copy';
import { owesHealth } from '@/domain/workout/healthDebt';
import { mergeHeld } from '@/domain/workout/merge';

import { ClosedCopySchema, CourseIdSchema, DaySchema, SyncSchema } from './copySchema';
import type { RecordFile, Shelf } from './shelf';

const FOLDER = 'history/';

const HistoryRecord: v.GenericSchema<unknown, Held> = v.object({ copy: ClosedCopySchema, sync: SyncSchema });
const Digest: v.GenericSchema<unknown, MonthDigest> = v.object({
  month: v.pipe(v.string(), v.regex(/^\d{4}-\d\d$/)),
  days: v.array(DaySchema),
  courseIds: v.array(CourseIdSchema),
  owesHealth: v.boolean(),
});

export type Loaded = {
  records: Held[];
  /** Stand for the months that were left unread. */
  digests: MonthDigest[];
  /** False when a read failed, so that there may be more. */
  complete: boolean;
};

export type History = {
  /** Reads the months that `isWanted` names and those that have no digest. */
  load: (isWanted: (month: string) => boolean) => Promise<Loaded>;
  readMonth: (month: string) => Promise<readonly Held[]>;
  writeMonth: (month: string, kept: readonly Held[], removedIds: readonly string[]) => Promise<void>;
};

/** A workout is filed under the UTC month of its start, so it never moves. */
export function monthOf(wallMs: number): string {
  return new Date(wallMs).toISOString().slice(0, 7);
}

function digestOf(month: string, records: readonly Held[]): MonthDigest {
  const done = records.flatMap(({ copy }) =>
    !isDeleted(copy) && copy.result ? [{ ...copy.result, courseId: copy.courseId }] : [],
  );
  return {
    month,
    days: [...countedDays(done)],
    courseIds: coursesByRecency(done),
    owesHealth: records.some(({ copy }) => owesHealth('phone', copy)),
  };
}

export function createHistory(shelf: Shelf): History {
  const digestFile = shelf.open('digests', Digest);
  const monthFiles = new Map<string, RecordFile<Held>>();

  function monthFile(month: string): RecordFile<Held> {
    const file = monthFiles.get(month) ?? shelf.open(FOLDER + month, HistoryRecord);
    monthFiles.set(month, file);
    return file;
  }

  async function load(isWanted: (month: string) => boolean): Promise<Loaded> {
    const [names, savedDigests] = await Promise.all([shelf.names(), digestFile.read()]);
    const months = names.filter((name) => name.startsWith(FOLDER)).map((name) => name.slice(FOLDER.length));
    const digests = savedDigests.filter(({ month }) => !isWanted(month));
    const digested = new Set(digests.map(({ month }) => month));
    const loaded: Loaded = { records: [], digests, complete: true };
    const fresh: MonthDigest[] = [];

    async function loadMonth(month: string): Promise<void> {
      const records = await monthFile(month).read();
      const isSettled = !isWanted(month) && records.every(({ sync }) => sync !== 'unconfirmed');
      if (isSettled) fresh.push(digestOf(month, records));
      else loaded.records.push(...records);
    }

    const reads = await Promise.allSettled(months.filter((month) => !digested.has(month)).map(loadMonth));
    loaded.complete = reads.every(({ status }) => status === 'fulfilled');
    loaded.digests.push(...fresh);
    // Digests only save time: without them the next launch reads these months again.
    if (fresh.length > 0) await digestFile.update((saved) => [...saved, ...fresh]).catch(() => undefined);
    return loaded;
  }

  async function writeMonth(
    month: string,
    kept: readonly Held[],
    removedIds: readonly string[],
  ): Promise<void> {
    // The digest goes first, so that no kill can leave one that is out of date.
    await digestFile.update((saved) =>
      saved.some((digest) => digest.month === month)
        ? saved.filter((digest) => digest.month !== month)
        : saved,
    );
    await monthFile(month).update((saved) => {
      const byId = new Map(saved.map((held) => [held.copy.id, held]));
      for (const held of kept) byId.set(held.copy.id, mergeHeld(held, byId.get(held.copy.id)));
      for (const id of removedIds) byId.delete(id);
      return [...byId.values()];
    });
  }

  return { load, readMonth: (month) => monthFile(month).read(), writeMonth };
}
