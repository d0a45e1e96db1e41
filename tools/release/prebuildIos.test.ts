import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join, parse } from 'node:path';

import { XcodeProject } from '@bacons/xcode';
import { compileModsAsync, withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';
import { openSync } from 'fontkit';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import FRAMES from '@/assets/pictures/watchFrames.json';

import { version } from '../../package.json';
import permissionTexts from '../../plugins/permissionTexts.json';
import { buildBundle } from '../appleWatch/bundle';

import { copyRepository, IPHONE, prebuild, ROOT } from './nativeProjects';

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

describe('the Apple Watch app', () => {
  let phone, watch;
  const inTarget = (path) => join(copy, 'targets/watch', path);
  const textOf = (path) => readFileSync(inTarget(path), 'utf8');

  beforeAll(() => {
    [phone, watch] = XcodeProject.open(
      join(project, 'Onemat.xcodeproj/project.pbxproj'),
    ).rootObject.props.targets;
  });

  it('is built from targets/watch, and embedded in the iPhone app', () => {
    const embedding = phone.props.buildPhases.find(({ props }) => props.name === 'Embed Watch Content').props;
    expect(embedding.dstPath).toBe('$(CONTENTS_FOLDER_PATH)/Watch');
    expect(embedding.files.map(({ props }) => props.fileRef.uuid)).toEqual([
      watch.props.productReference.uuid,
    ]);
    expect(phone.props.dependencies.map(({ props }) => props.target.uuid)).toEqual([watch.uuid]);
    expect(watch.props.fileSystemSynchronizedGroups.map(({ props }) => props.path)).toEqual(['watch']);
  });

  it("is the iPhone app's companion, with its name, version and build number", () => {
    for (const { props } of watch.props.buildConfigurationList.props.buildConfigurations) {
      expect(props.buildSettings).toMatchObject({
        SDKROOT: 'watchos',
        PRODUCT_BUNDLE_IDENTIFIER: 'app.onemat.watchkitapp',
        INFOPLIST_KEY_WKCompanionAppBundleIdentifier: 'app.onemat',
        INFOPLIST_KEY_CFBundleDisplayName: 'Onemat',
        MARKETING_VERSION: version,
        CURRENT_PROJECT_VERSION: Number(info.CFBundleVersion),
        ASSETCATALOG_COMPILER_APPICON_NAME: 'AppIcon',
      });
    }
    const [icon] = JSON.parse(textOf('Assets.xcassets/AppIcon.appiconset/Contents.json')).images;
    expect(existsSync(inTarget(`Assets.xcassets/AppIcon.appiconset/${icon.filename}`))).toBe(true);
  });

  it('may use Health, and run and vibrate with the wrist down', () => {
    const configuration = watch.getDefaultConfiguration();
    expect(configuration.getEntitlements()).toEqual({ 'com.apple.developer.healthkit': true });
    expect(configuration.getInfoPlist()).toEqual({
      ...permissionTexts.en.ios,
      CFBundleLocalizations: info.CFBundleLocalizations,
      UIBackgroundModes: ['audio'],
      WKApplication: true,
      WKBackgroundModes: ['workout-processing', 'physical-therapy'],
    });
  });

  it.each(Object.keys(permissionTexts))("gives the iPhone app's reasons in %s", (language) => {
    const strings = `${language}.lproj/InfoPlist.strings`;
    expect(textOf(`Bundled/${strings}`)).toBe(
      readFileSync(join(project, 'Onemat/Supporting', strings), 'utf8'),
    );
  });

  it('holds the very bundle that the tests run, and the frames of every move as JPEG', () => {
    expect(textOf('Bundled/core.jsbundle') === buildBundle()).toBe(true);
    expect(JSON.parse(textOf('Bundled/watchFrames.json'))).toEqual(FRAMES);
    const magicOf = (id) => readFileSync(inTarget(`Bundled/${id}.jpg`)).toString('hex', 0, 3);
    expect(new Set(Object.keys(FRAMES).map(magicOf))).toEqual(new Set(['ffd8ff']));
  });

  it('gets its pods from the Podfile, which finds the target by the name of its folder', () => {
    expect(watch.props.name).toBe('watch');
    expect(readFileSync(join(project, 'Podfile'), 'utf8')).toContain("'targets', '**', 'pods.rb'");
    const pods = [...textOf('pods.rb').matchAll(/^pod '(\w+)', (podspec|path): '([^']+)'/gm)];
    const found = pods.filter(([, name, by, place]) =>
      existsSync(join(project, place, by === 'path' ? `${name}.podspec` : '')),
    );
    expect(found.map(([, name]) => name)).toEqual(['QuickJSNG', 'ScriptBridge']);
  });
});
