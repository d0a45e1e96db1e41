import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { expect, it } from 'vitest';

import { ANDROID, IPHONE, linkedPackages, ROOT, WEAR } from './nativeProjects';

const HEALTH_KIT = '@kingstinct/react-native-healthkit';
const HEALTH_CONNECT = 'react-native-health-connect';
const DEVICE_CODE = [
  ...readdirSync(join(ROOT, 'modules')),
  HEALTH_KIT,
  HEALTH_CONNECT,
  '@bacons/apple-targets',
];

const namesIn = async (app) => [...(await linkedPackages(app)).keys()].sort();

it.each([
  ['iPhone', IPHONE, [HEALTH_KIT, 'app-store', 'apple-link']],
  ['Android', ANDROID, ['earbuds', 'play-billing', HEALTH_CONNECT, 'wear-link']],
])("the %s app links its own platform's device code, and no other's", async (_name, app, expected) => {
  expect((await namesIn(app)).filter((name) => DEVICE_CODE.includes(name))).toEqual(expected);
});

it('the Wear OS app links its two modules, and no router, Skia, Reanimated, health store or billing', async () => {
  expect(await namesIn(WEAR)).toEqual([
    '@expo/dom-webview',
    '@expo/log-box',
    '@react-native-async-storage/async-storage',
    'expo',
    'expo-asset',
    'expo-constants',
    'expo-crypto',
    'expo-file-system',
    'expo-font',
    'expo-keep-awake',
    'expo-localization',
    'expo-modules-core',
    'react-native-svg',
    'wear-link',
    'wear-workout',
  ]);
});
