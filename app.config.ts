import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import permissionTexts from './plugins/permissionTexts.json';

const APP_ID = 'app.onemat';

// 1.2.3 is build 102030. The last digit is left for the Wear OS app, which shares the Play listing.
const BUILD = version.split('.').reduce((sum, part) => sum * 100 + Number(part), 0) * 10;

export default {
  name: 'Onemat',
  slug: 'onemat',
  scheme: 'onemat',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  locales: permissionTexts,
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    buildNumber: String(BUILD),
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
      backgroundColor: '#167266',
    },
    permissions: [
      'android.permission.health.READ_WEIGHT',
      'android.permission.health.WRITE_ACTIVE_CALORIES_BURNED',
      'android.permission.health.WRITE_EXERCISE',
    ],
    // Expo's template and libraries ask for these.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-router', { root: './src/app' }],
    ['expo-font', { fonts: ['./assets/fonts'] }],
    ['expo-localization', { supportedLocales: Object.keys(permissionTexts) }],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash.png',
        imageWidth: 160,
        backgroundColor: '#F6F8FA',
        dark: { image: './assets/icons/splash.png', backgroundColor: '#000000' },
      },
    ],
    [
      'expo-audio',
      { enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false },
    ],
    ['@kingstinct/react-native-healthkit', { ...permissionTexts.en.ios, background: false }],
    'react-native-health-connect',
    ['./plugins/withHealthPolicy.ts', { url: 'onemat://privacy' }],
    // Health Connect needs Android 8.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    ['./plugins/withStorageSize.ts', { megabytes: 64 }],
    './plugins/withAppleWatchFiles.ts',
    '@bacons/apple-targets',
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
} satisfies ExpoConfig;
