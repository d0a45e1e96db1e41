import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { dirname, extname, join } from 'node:path';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { describe, expect, it } from 'vitest';

import { ROOT } from './nativeProjects';

registerDynamicLanguage({ kotlin, swift });

const LANGUAGES = { '.kt': 'kotlin', '.swift': 'swift', '.ts': 'TypeScript' };

function filesLike(...patterns) {
  const args = ['ls-files', '--cached', '--others', '--exclude-standard', ...patterns];
  return execFileSync('git', args, { cwd: ROOT, encoding: 'utf8' }).trim().split('\n');
}

const treeOf = (file) => parse(LANGUAGES[extname(file)], readFileSync(join(ROOT, file), 'utf8')).root();
const all = (node, kind) => node.findAll({ rule: { kind } });
const unquoted = (node) => node.text().slice(1, -1);

/** The parser marks what it cannot read with an error node, and what it had to assume with an empty leaf. */
function faultyLines(node) {
  const faulty = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return faulty ? [node.range().start.line + 1] : node.children().flatMap(faultyLines);
}

it.each([
  ['kotlin', 'class A { fun b() { c( } }'],
  ['kotlin', 'class A {\n  fun b() {\n    c()\n}\n'],
  ['swift', 'func a() { let b = [1, 2 }'],
  ['swift', 'class A {\n  func b() {\n    c()\n}\n'],
])('the check notices broken %s', (language, source) => {
  expect(faultyLines(parse(language, source).root())).not.toEqual([]);
});

it.each(filesLike('*.kt', '*.swift'))('%s parses', (file) => {
  expect(faultyLines(treeOf(file))).toEqual([]);
});

function callsTo(tree, names) {
  return all(tree, 'call_expression').filter((call) => names.includes(call.child(0).text()));
}

function stringsGivenTo(call) {
  const list = call.find({ rule: { kind: 'value_arguments' } });
  return all(list, 'value_argument').map(unquoted);
}

/** Each function that the module defines, with how many arguments JavaScript must give it. */
function nativeFunctions(tree, parameterKind) {
  const arities = callsTo(tree, ['Function', 'AsyncFunction']).map((call) => {
    const statement = [call, ...call.ancestors()].find((node) => node.parent().kind() === 'statements');
    const header = statement.find({ rule: { kind: 'lambda_literal' } }).child(1);
    const parameters = header.kind() === 'statements' ? [] : all(header, parameterKind);
    return [stringsGivenTo(call)[0], parameters.filter((node) => !node.text().endsWith(': Promise')).length];
  });
  return Object.fromEntries(arities);
}

function declaredFunctions(tree) {
  const arities = all(tree, 'property_signature').flatMap((property) => {
    const [name, type] = [property.field('name').text(), property.field('type').child(1)];
    if (type.kind() !== 'function_type' || ['addListener', 'remove'].includes(name)) return [];
    return [[name, all(type.field('parameters'), 'required_parameter').length]];
  });
  return Object.fromEntries(arities);
}

// Nothing else ties the two languages together before a device runs them.
describe.each(filesLike('modules/*/expo-module.config.json').map(dirname))('%s', (folder) => {
  const config = JSON.parse(readFileSync(join(ROOT, folder, 'expo-module.config.json'), 'utf8'));
  const native = treeOf(
    config.apple
      ? `${folder}/ios/${config.apple.modules[0]}.swift`
      : `${folder}/android/src/main/java/${config.android.modules[0].replaceAll('.', '/')}.kt`,
  );
  const declared = treeOf(filesLike(`${folder}/*.ts`)[0]);

  it('has the name that TypeScript asks for', () => {
    const required = all(declared, 'call_expression').flatMap((call) => all(call, 'string').map(unquoted));
    expect(callsTo(native, ['Name']).flatMap(stringsGivenTo)).toEqual(required);
  });

  it('defines the functions that TypeScript declares', () => {
    const defined = nativeFunctions(native, config.apple ? 'lambda_parameter' : 'variable_declaration');
    expect(defined).toEqual(declaredFunctions(declared));
    expect(defined).not.toEqual({});
  });

  it('has the events that TypeScript listens for', () => {
    const names = ['property_identifier', 'string_fragment'].flatMap((kind) => all(declared, kind));
    const events = names.map((name) => name.text()).filter((name) => /^on[A-Z]/.test(name));
    expect(callsTo(native, ['Events']).flatMap(stringsGivenTo)).toEqual(events);
  });
});

// What a compiler would catch after a change to a schema, and the rule that all words come from TypeScript.
describe('the Apple Watch app', () => {
  const trees = filesLike('targets/*.swift').map(treeOf);
  const everywhere = (kind) => trees.flatMap((tree) => all(tree, kind));
  const childrenOf = (node, kind) => node.children().filter((child) => child.kind() === kind);
  const types = everywhere('class_declaration');
  const membersOf = (type, kind) =>
    childrenOf(type.field('body'), kind).map((member) => member.field('name').text().replaceAll('`', ''));

  /** `default` has no pattern, so it is listed as itself. */
  function casesIn(statement) {
    return childrenOf(statement, 'switch_entry').flatMap((entry) => {
      const patterns = childrenOf(entry, 'switch_pattern');
      return patterns.length > 0 ? patterns.map((pattern) => pattern.text().match(/\w+/)[0]) : ['default'];
    });
  }

  it('switches over every case of a generated type, with no default', () => {
    const keyOf = (cases) => cases.toSorted().join();
    const enums = new Map(
      types.toReversed().map((type) => [keyOf(membersOf(type, 'enum_entry')), type.field('name').text()]),
    );
    const switched = everywhere('switch_statement').map((statement) => keyOf(casesIn(statement)));
    expect(switched.filter((cases) => !enums.has(cases))).toEqual([]);
    // Once where it is decoded, and once where it is acted on.
    for (const name of ['HostCall', 'HostRequest', 'WatchScreen', 'WatchStatus'])
      expect(switched.filter((cases) => enums.get(cases) === name)).toHaveLength(2);
  });

  it('leaves no case empty', () => {
    const bodies = everywhere('switch_entry').map((entry) =>
      childrenOf(entry, 'statements')[0]?.text().trim(),
    );
    expect(
      bodies.filter((body) => [undefined, 'break', 'return', '()', 'EmptyView()'].includes(body)),
    ).toEqual([]);
  });

  it.each([
    ['Palette', 'Palette'],
    ['glance', 'WatchGlance'],
    ['ring', 'WatchRing'],
    ['figure', 'WatchFigure'],
    ['button', 'WatchButton'],
    ['notice', 'WatchNotice'],
    ['vitals', 'Vitals'],
    ['layout', 'SheetLayout'],
    ...['Idle', 'Work', 'Rest', 'Paused', 'End', 'Summary'].map((name) => ['model', name, `${name}Screen`]),
  ])('reads from %s only what %s has', (value, typeName, within) => {
    const named = (name) => types.find((type) => type.field('name').text() === name);
    const read = (within ? [named(within)] : trees)
      .flatMap((tree) => all(tree, 'navigation_expression'))
      .filter((access) => access.child(0).text().match(/\w*$/)[0] === value)
      .map((access) => access.field('suffix').text().slice(1));
    expect(read).not.toEqual([]);
    expect(membersOf(named(typeName), 'property_declaration')).toEqual(expect.arrayContaining(read));
  });

  it('shows no word of its own', () => {
    const shown = trees
      .flatMap((tree) => callsTo(tree, ['Text', 'Words', 'Label', 'Button', 'ProgressView']))
      .map((call) => call.find({ rule: { kind: 'value_arguments' } }));
    expect(shown).not.toEqual([]);
    const literals = shown.flatMap((given) => all(given, 'line_str_text')).map((text) => text.text());
    expect(literals.filter((text) => /\p{L}/u.test(text))).toEqual([]);
  });
});
