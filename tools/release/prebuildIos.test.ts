import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join, parse } from 'node:path';

import { compileModsAsync, withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';
import { openSync } from 'fontkit';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { copyRepository, IPHONE, prebuild, ROOT } from './nativeProjects';
import { version } from '../../package.json';

const USAGE_KEYS = ['NSHealthShareUsageDescription', 'NSHealthUpdateUsageDescription'];

let copy, project, info, entitlements;

beforeAll(async () => {
  copy = copyRepository();
  project = await prebuild(copy, IPHONE);
  info = await readBack(withInfoPlist);
  entitlements = await readBack(withEntitlementsPlist);
});
afterAll(() => rmSync(copy, { recursive: true }));

/** Parses a generated file with Expo's own reader, which writes nothing when it introspects. */
async function readBack(withFile) {
  let contents;
  const config = withFile({ name: 'Onemat', slug: 'onemat' }, (mod) => {
    contents = structuredClone(mod.modResults);
    return mod;
  });
  await compileModsAsync(config, { projectRoot: copy, platforms: ['ios'], introspect: true });
  return contents;
}

it('is the portrait iPhone app app.onemat, in both themes and three languages', () => {
  expect(info).toMatchObject({
    CFBundleDisplayName: 'Onemat',
    CFBundleShortVersionString: version,
    CFBundleLocalizations: ['en', 'ja', 'zh-Hans'],
    CFBundleURLTypes: [{ CFBundleURLSchemes: ['onemat', 'app.onemat'] }],
    UIUserInterfaceStyle: 'Automatic',
  });
  expect(info.UISupportedInterfaceOrientations.join()).not.toContain('Landscape');
});

it('asks for Health alone', () => {
  expect(Object.keys(info).filter((key) => key.endsWith('UsageDescription'))).toEqual(USAGE_KEYS);
  expect(entitlements).toEqual({ 'com.apple.developer.healthkit': true });
});

it.each([
  ['en', /^[ -~]+$/],
  ['ja', /\p{Script=Hiragana}/u],
  ['zh-Hans', /^\P{Script=Hiragana}*\p{Script=Han}\P{Script=Hiragana}*$/u],
])('says why in %s', (language, script) => {
  const strings = readFileSync(
    join(project, `Onemat/Supporting/${language}.lproj/InfoPlist.strings`),
    'utf8',
  );
  expect(strings.split('\n').map((line) => line.match(/^(\w+) = "([^"]+)";$/).slice(1))).toEqual(
    USAGE_KEYS.map((key) => [key, expect.stringMatching(script)]),
  );
});

it('runs in the background for audio only', () => {
  expect(info.UIBackgroundModes).toEqual(['audio']);
});

it('keeps workouts out of iCloud backups', () => {
  expect(info.RCTAsyncStorageExcludeFromBackup).toBe(true);
});

it("embeds every font under its file's name, which iOS reads from inside the file", () => {
  const fonts = readdirSync(join(ROOT, 'assets/fonts')).filter((file) => file.endsWith('.ttf'));
  expect(info.UIAppFonts).toEqual(fonts);
  expect(fonts.map((file) => openSync(join(ROOT, 'assets/fonts', file)).postscriptName)).toEqual(
    fonts.map((file) => parse(file).name),
  );
});
