/** The parts of a valibot schema that say what shape it has. */
export type Schema = {
  type: string;
  entries?: Record<string, Schema>;
  options?: readonly (string | Schema)[];
  wrapped?: Schema;
  item?: Schema;
  literal?: unknown;
};

type Direction = 'Decodable' | 'Encodable';
type Field = { name: string; type: string };
type Case = { kind: string; fields: Field[] };

const PLAIN: Record<string, string> = { string: 'String', number: 'Double', boolean: 'Bool' };
const KEYWORDS = ['case', 'continue', 'default', 'in', 'repeat', 'return', 'switch'];

const capitalized = (word: string): string => word.charAt(0).toUpperCase() + word.slice(1);
const escaped = (word: string): string => (KEYWORDS.includes(word) ? `\`${word}\`` : word);
const indented = (lines: string[]): string[] => lines.map((line) => line && `  ${line}`);
const listed = (items: string[]): string => (items.length > 0 ? `(${items.join(', ')})` : '');

export function block(head: string, lines: string[]): string[] {
  return [`${head} {`, ...indented(lines), '}'];
}

function struct(name: string, direction: Direction, fields: Field[]): string[] {
  const properties = fields.map((field) => `let ${field.name}: ${field.type}`);
  return block(`struct ${name}: ${direction}`, properties);
}

/** Each case holds a struct, so that Swift reads its fields by name. */
function decodableEnum(name: string, cases: Case[]): string[] {
  const payload = ({ kind, fields }: Case, suffix = ''): string =>
    fields.length > 0 ? `(${capitalized(kind)}${suffix})` : '';
  const decoded = (one: Case): string =>
    `case .${one.kind}: self = ${one.fields.length > 0 ? 'try ' : ''}.${one.kind}${payload(one, '(from: decoder)')}`;
  return block(`enum ${name}: Decodable`, [
    ...cases.map((one) => `case ${escaped(one.kind)}${payload(one)}`),
    ...cases.flatMap(({ kind, fields }) =>
      fields.length > 0 ? ['', ...struct(capitalized(kind), 'Decodable', fields)] : [],
    ),
    '',
    ...block(
      'private enum Kind: String, Decodable',
      cases.map(({ kind }) => `case ${escaped(kind)}`),
    ),
    '',
    ...block('private enum Field: String, CodingKey', ['case kind']),
    '',
    ...block('init(from decoder: Decoder) throws', [
      'let kind = try decoder.container(keyedBy: Field.self).decode(Kind.self, forKey: .kind)',
      'switch kind {',
      ...cases.map(decoded),
      '}',
    ]),
  ]);
}

/** Each case has labelled values, so that Swift makes one in a line. */
function encodableEnum(name: string, cases: Case[]): string[] {
  const keys = new Set(['kind', ...cases.flatMap(({ fields }) => fields.map((field) => field.name))]);
  const encoded = ({ kind, fields }: Case): string[] => [
    `case .${kind}${listed(fields.map((field) => `let ${field.name}`))}:`,
    `  try container.encode("${kind}", forKey: .kind)`,
    ...fields.map((field) => `  try container.encode(${field.name}, forKey: .${field.name})`),
  ];
  return block(`enum ${name}: Encodable`, [
    ...cases.map(
      ({ kind, fields }) =>
        `case ${escaped(kind)}${listed(fields.map((field) => `${field.name}: ${field.type}`))}`,
    ),
    '',
    ...block(
      'private enum Field: String, CodingKey',
      [...keys].map((key) => `case ${key}`),
    ),
    '',
    ...block('func encode(to encoder: Encoder) throws', [
      'var container = encoder.container(keyedBy: Field.self)',
      'switch self {',
      ...cases.flatMap(encoded),
      '}',
    ]),
  ]);
}

/**
 * Declares the roots and all that they hold. A schema that `names` lacks is named after its place. Variants are
 * told apart by `kind`.
 */
export function swiftTypes(roots: [Schema, Direction][], names: Map<Schema, string>): string[][] {
  const declarations = new Map<string, string[]>();

  function fieldsOf(entries: Record<string, Schema>, owner: string, direction: Direction): Field[] {
    return Object.entries(entries).map(([name, schema]) => ({
      name: escaped(name),
      type: typeOf(schema, owner + capitalized(name), direction),
    }));
  }

  function declaration(
    { type, entries = {}, options = [] }: Schema,
    name: string,
    direction: Direction,
  ): string[] {
    if (type === 'object') return struct(name, direction, fieldsOf(entries, name, direction));
    if (type === 'picklist') {
      const cases = options.map((option) => `case ${escaped(String(option))}`);
      return block(`enum ${name}: String, Codable`, cases);
    }
    if (type !== 'variant')
      throw new Error(`${name} is of the type "${type}", which has no Swift form here.`);
    const cases = (options as Schema[]).map(({ entries: { kind: tag, ...rest } = {} }) => {
      const kind = String(tag?.literal);
      return { kind, fields: fieldsOf(rest, capitalized(kind), direction) };
    });
    return direction === 'Decodable' ? decodableEnum(name, cases) : encodableEnum(name, cases);
  }

  function typeOf(schema: Schema, place: string, direction: Direction): string {
    if (schema.type === 'nullable' && schema.wrapped) return `${typeOf(schema.wrapped, place, direction)}?`;
    if (schema.type === 'array' && schema.item) return `[${typeOf(schema.item, place, direction)}]`;
    const name = names.get(schema) ?? PLAIN[schema.type] ?? place;
    if (!PLAIN[schema.type]) declarations.set(name, declaration(schema, name, direction));
    return name;
  }

  for (const [schema, direction] of roots) typeOf(schema, 'Root', direction);
  return [...declarations.values()];
}
