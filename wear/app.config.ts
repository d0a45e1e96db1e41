import { posix, resolve } from 'node:path';

import { getConfig, type ExpoConfig } from 'expo/config';

// The link joins two apps only if they have the same package name and signature.
const phone = getConfig(resolve(__dirname, '..'), { skipPlugins: true }).exp;
const { package: appId, versionCode = 0, adaptiveIcon = {}, blockedPermissions } = phone.android ?? {};

const fromRoot = (path = ''): string => posix.join('..', path);

export default {
  name: phone.name,
  slug: 'onemat-wear',
  // The phone opens the watch app through a link.
  scheme: phone.scheme,
  version: phone.version,
  platforms: ['android'],
  icon: fromRoot(phone.icon),
  android: {
    package: appId,
    versionCode: versionCode + 1,
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: adaptiveIcon.backgroundColor,
      foregroundImage: fromRoot(adaptiveIcon.foregroundImage),
      monochromeImage: fromRoot(adaptiveIcon.monochromeImage),
    },
    blockedPermissions,
  },
  plugins: [
    ['expo-font', { fonts: ['../assets/fonts'] }],
    ['expo-localization', { supportedLocales: Object.keys(phone.locales ?? {}) }],
    // Health Services needs Wear OS 3.
    ['expo-build-properties', { android: { minSdkVersion: 30 } }],
    ['../plugins/withStorageSize.ts', { megabytes: 64 }],
    '../plugins/withWearOs.ts',
  ],
  experiments: { reactCompiler: true },
} satisfies ExpoConfig;
