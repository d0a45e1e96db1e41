import {
  AndroidConfig,
  withAndroidManifest,
  withAndroidStyles,
  type ConfigPlugin,
} from 'expo/config-plugins';

const { Manifest, Styles } = AndroidConfig;

const WATCH_THEME = {
  'android:windowBackground': '@android:color/black',
  'android:windowSwipeToDismiss': 'true',
};

const withWatchManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    manifest['uses-feature'] = [
      { $: { 'android:name': 'android.hardware.type.watch', 'android:required': 'true' } },
    ];

    const app = Manifest.getMainApplicationOrThrow(mod.modResults);
    Manifest.addUsesLibraryItemToMainApplication(app, {
      name: 'com.google.android.wearable',
      required: true,
    });
    // Courses are chosen and bought on the phone.
    Manifest.addMetaDataItemToMainApplication(app, 'com.google.android.wearable.standalone', 'false');
    const activity = Manifest.getMainActivityOrThrow(mod.modResults);
    // In place of the template's white splash screen: the system shows the icon on black.
    activity.$['android:theme'] = '@style/AppTheme';
    // The phone opens the app on a dark watch, where Android would stop it before it could answer.
    activity.$['android:turnScreenOn'] = 'true';
    return mod;
  });

const withWatchTheme: ConfigPlugin = (config) =>
  withAndroidStyles(config, (mod) => {
    const parent = Styles.getAppThemeGroup();
    for (const [name, value] of Object.entries(WATCH_THEME)) {
      mod.modResults = Styles.assignStylesValue(mod.modResults, { add: true, parent, name, value });
    }
    return mod;
  });

/** Turns Expo's Android project into a Wear OS app. */
const withWearOs: ConfigPlugin = (config) => withWatchTheme(withWatchManifest(config));

export default withWearOs;
