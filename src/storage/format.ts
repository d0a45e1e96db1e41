import * as v from 'valibot';

/** Takes one record of the named file from one format version to the next. */
export type Migration = (record: unknown, file: string) => unknown;

/** The first entry will turn version 1 into version 2. The format's version follows from the length. */
const MIGRATIONS: readonly Migration[] = [];

const Header = v.object({
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
  count: v.optional(v.number()),
});

/** A header line, then a line a record, so that damage costs only the records that it touches. */
export function encode(records: readonly unknown[], migrations = MIGRATIONS): string {
  const header = { version: migrations.length + 1, count: records.length };
  return [header, ...records].map((line) => JSON.stringify(line)).join('\n');
}

/** Every good record, and whether that is all there was. A newer version's records may mean anything: none is read. */
export function decode<T>(
  text: string,
  file: string,
  schema: v.GenericSchema<unknown, T>,
  migrations = MIGRATIONS,
): { records: T[]; whole: boolean } {
  const [firstLine, ...lines] = text.split('\n');
  const header = v.safeParse(v.pipe(v.string(), v.parseJson(), Header), firstLine);
  const version = header.success ? header.output.version : migrations.length + 1;
  if (version > migrations.length + 1) return { records: [], whole: false };

  const pending = migrations.slice(version - 1);
  const records = lines.flatMap((line) => {
    try {
      const migrated = pending.reduce<unknown>((record, migrate) => migrate(record, file), JSON.parse(line));
      return [v.parse(schema, migrated, { abortEarly: true })];
    } catch {
      return [];
    }
  });
  const whole = header.success && header.output.count === lines.length && records.length === lines.length;
  return { records, whole };
}
