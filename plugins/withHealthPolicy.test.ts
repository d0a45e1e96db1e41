import kotlin from '@ast-grep/lang-kotlin';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { expect, it } from 'vitest';

import withHealthPolicy from './withHealthPolicy';

registerDynamicLanguage({ kotlin });

const ACTIVITY = `package app.onemat

import com.facebook.react.ReactActivity

class MainActivity : ReactActivity() {
  override fun getMainComponentName(): String = "main"
}
`;

async function applyTo(contents) {
  const { mods } = withHealthPolicy({ name: 'Onemat', slug: 'onemat' }, { url: 'onemat://privacy' });
  return (await mods.android.mainActivity({ modRequest: {}, modResults: { contents } })).modResults.contents;
}

it('gives the activity both ways in for a link, once however often prebuild runs', async () => {
  const tree = parse('kotlin', await applyTo(await applyTo(ACTIVITY))).root();
  const methods = tree.findAll({
    rule: {
      kind: 'simple_identifier',
      inside: { kind: 'function_declaration', inside: { kind: 'class_body' } },
    },
  });
  expect(tree.findAll({ rule: { kind: 'ERROR' } })).toEqual([]);
  expect(methods.map((name) => name.text())).toEqual([
    'getIntent',
    'onNewIntent',
    'withPolicyAsLink',
    'getMainComponentName',
  ]);
});

it('stops prebuild when it cannot find the activity', async () => {
  await expect(applyTo('package app.onemat\n')).rejects.toThrow('MainActivity');
});
