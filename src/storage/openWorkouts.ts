import * as v from 'valibot';

import { courseById } from '@/data/courses';
import { type Held, isOpen, type OpenRun } from '@/domain/workout/copy';
import { play } from '@/domain/workout/run';

import { ClosedCopySchema, Id, isPossibleRun, SteplessCopySchema, Steps, SyncSchema } from './copySchema';
import type { Shelf } from './shelf';

const StepsRecord = v.object({ id: Id, steps: Steps });
const PositionRecord = v.object({ position: SteplessCopySchema, sync: SyncSchema });
const UnfiledRecord: v.GenericSchema<unknown, Held> = v.object({ copy: ClosedCopySchema, sync: SyncSchema });
const OpenRecordSchema = v.union([PositionRecord, UnfiledRecord]);
type OpenRecord = v.InferOutput<typeof OpenRecordSchema>;

/** Holds what is open, and any finished workout whose month could not be written yet. */
export type OpenWorkouts = {
  read: () => Promise<Held[]>;
  write: (kept: readonly Held[], removedIds: readonly string[]) => Promise<void>;
};

function idOf(record: OpenRecord): string {
  return 'copy' in record ? record.copy.id : record.position.id;
}

function toRecord({ copy, sync }: Held): OpenRecord {
  if (!isOpen(copy)) return { copy, sync };
  const { steps, ...run } = copy.run;
  return { position: { ...copy, run }, sync };
}

/** If its own steps were damaged and the course has changed since, a run keeps its length and finds a new place. */
function fitted(run: OpenRun): OpenRun {
  if (isPossibleRun(run)) return run;
  return play({ ...run, stepIndex: 0, stepMs: 0, playedMs: 0, activeMs: 0, skippedSteps: [] }, run.activeMs);
}

export function createOpenWorkouts(shelf: Shelf): OpenWorkouts {
  const openFile = shelf.open('open', OpenRecordSchema);
  const stepsFile = shelf.open('steps', StepsRecord);

  async function read(): Promise<Held[]> {
    const [records, savedSteps] = await Promise.all([openFile.read(), stepsFile.read()]);
    return records.map((record) => {
      if ('copy' in record) return record;
      const { position, sync } = record;
      const steps =
        savedSteps.find(({ id }) => id === position.id)?.steps ?? courseById(position.courseId).steps;
      return { copy: { ...position, run: fitted({ ...position.run, steps }) }, sync };
    });
  }

  async function write(kept: readonly Held[], removedIds: readonly string[]): Promise<void> {
    await stepsFile.update((saved) => {
      const added = kept.flatMap(({ copy }) =>
        isOpen(copy) && !saved.some(({ id }) => id === copy.id)
          ? [{ id: copy.id, steps: copy.run.steps }]
          : [],
      );
      return added.length > 0 ? [...saved, ...added] : saved;
    });
    const replacedIds = [...kept.map(({ copy }) => copy.id), ...removedIds];
    await openFile.update((saved) => {
      const others = saved.filter((record) => !replacedIds.includes(idOf(record)));
      return kept.length > 0 || others.length < saved.length ? [...others, ...kept.map(toRecord)] : saved;
    });
    const openIds = (await openFile.read()).map(idOf);
    await stepsFile.update((saved) => {
      const needed = saved.filter(({ id }) => openIds.includes(id));
      return needed.length < saved.length ? needed : saved;
    });
  }

  return { read, write };
}
