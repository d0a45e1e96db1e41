import type * as v from 'valibot';

import { decode, encode, type Migration } from './format';
import { createInOrder } from './inOrder';
import type { KeyValue } from './keyValue';

const PREFIX = 'onemat/';

/** The records under one key. Both calls reject when the device's storage does. */
export type RecordFile<T> = {
  read: () => Promise<readonly T[]>;
  /** Reads first, so a file that could not be read is never overwritten. Return the same array to write nothing. */
  update: (change: (records: readonly T[]) => readonly T[]) => Promise<void>;
};

export type Shelf = {
  /** Open each file once: it keeps its records in memory. */
  open: <T>(name: string, schema: v.GenericSchema<unknown, T>) => RecordFile<T>;
  names: () => Promise<string[]>;
};

type ShelfOptions = {
  storage: KeyValue;
  newId: () => string;
  onDamage: () => void;
  migrations?: readonly Migration[];
};

export function createShelf({ storage, newId, onDamage, migrations }: ShelfOptions): Shelf {
  function open<T>(name: string, schema: v.GenericSchema<unknown, T>): RecordFile<T> {
    const key = PREFIX + name;
    const inOrder = createInOrder();
    let known: readonly T[] | null = null;
    let damagedText: string | null = null;

    async function write(records: readonly T[]): Promise<void> {
      if (damagedText !== null) await storage.setItem(`${PREFIX}unreadable/${name}/${newId()}`, damagedText);
      damagedText = null;
      await (records.length > 0
        ? storage.setItem(key, encode(records, migrations))
        : storage.removeItem(key));
      known = records;
    }

    async function load(): Promise<readonly T[]> {
      if (known) return known;
      const text = await storage.getItem(key);
      const { records, whole } =
        text === null ? { records: [], whole: true } : decode(text, name, schema, migrations);
      known = records;
      if (!whole) {
        damagedText = text;
        onDamage();
        // If this fails the bytes stay where they are, and the next write sets them aside first.
        await write(records).catch(() => undefined);
      }
      return records;
    }

    return {
      read: () => inOrder(load),
      update: (change) =>
        inOrder(async () => {
          const records = await load();
          const changed = change(records);
          if (changed !== records) await write(changed);
        }),
    };
  }

  async function names(): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(PREFIX)).map((key) => key.slice(PREFIX.length));
  }

  return { open, names };
}
