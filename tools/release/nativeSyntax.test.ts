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
