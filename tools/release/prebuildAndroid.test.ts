import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { ANDROID, copyRepository, linkedPackages, prebuild, ROOT, WEAR } from './nativeProjects';

const { Manifest, Properties, Resources, Scheme, Styles } = AndroidConfig;
const MANIFEST = 'src/main/AndroidManifest.xml';

const apps = {};
let copy;

beforeAll(async () => {
  copy = copyRepository();
  apps.phone = await generate(ANDROID);
  apps.watch = await generate(WEAR);
});
afterAll(() => rmSync(copy, { recursive: true }));

async function generate(app) {
  const project = await prebuild(copy, app);
  const read = (file) => readFileSync(join(project, file), 'utf8');
  const folders = [join(project, 'app'), ...[...(await linkedPackages(app)).values()].flat()];
  const files = folders.map((folder) => join(folder, MANIFEST)).filter(existsSync);
  const manifests = await Promise.all(files.map(Manifest.readAndroidManifestAsync));
  const properties = Properties.parsePropertiesFile(read('gradle.properties'));
  return {
    project,
    own: manifests[0],
    application: Manifest.getMainApplicationOrThrow(manifests[0]),
    manifests: manifests.map(({ manifest }) => manifest),
    properties: Object.fromEntries(properties.map(({ key, value }) => [key, value])),
    id: read('app/build.gradle').match(/applicationId '(.+)'/)[1],
    versionCode: Number(read('app/build.gradle').match(/versionCode (\d+)/)[1]),
  };
}

const nameOf = (element) => element.$['android:name'];

/** As Gradle merges them from the app and its linked packages. Maven libraries may add their own. */
function permissionsOf({ manifests }) {
  const all = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []);
  const removed = all.filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);
  const kept = new Set(all.map(nameOf).filter((name) => !removed.includes(name)));
  return [...kept].map((name) => name.replace('android.permission.', '')).sort();
}

function serviceTypesOf({ manifests }) {
  const services = manifests.flatMap((manifest) => manifest.application?.[0].service ?? []);
  return services.flatMap(({ $ }) => $['android:foregroundServiceType'] ?? []);
}

describe.each(['phone', 'watch'])('the %s app', (name) => {
  it('is app.onemat, and opens by its scheme', () => {
    expect(apps[name].id).toBe('app.onemat');
    expect(Scheme.getSchemesFromManifest(apps[name].own)).toEqual(['onemat']);
  });

  it('keeps workouts out of cloud backups, with room for years of them', () => {
    expect(apps[name].application.$['android:allowBackup']).toBe('false');
    expect(apps[name].properties.AsyncStorage_db_size_in_MB).toBe('64');
  });

  it('embeds every font', () => {
    expect(readdirSync(join(apps[name].project, 'app/src/main/assets/fonts'))).toEqual(
      readdirSync(join(ROOT, 'assets/fonts')).filter((file) => file.endsWith('.ttf')),
    );
  });

  it('offers three languages', async () => {
    const path = join(apps[name].project, 'app/src/main/res/xml/locales_config.xml');
    const xml = await Resources.readResourcesXMLAsync({ path });
    expect(xml['locale-config'].locale.map(nameOf)).toEqual(['en', 'ja', 'zh-Hans']);
  });
});

describe('the phone app', () => {
  it('asks for no microphone, storage or overlay', () => {
    expect(permissionsOf(apps.phone)).toEqual([
      'ACCESS_NETWORK_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'VIBRATE',
      'health.READ_WEIGHT',
      'health.WRITE_ACTIVE_CALORIES_BURNED',
      'health.WRITE_EXERCISE',
    ]);
  });

  it('runs in the background for audio only', () => {
    expect(serviceTypesOf(apps.phone)).toEqual(['mediaPlayback']);
  });

  it("can see the watch maker's app, through which it opens the watch app", () => {
    const intents = apps.phone.manifests
      .flatMap((manifest) => manifest.queries ?? [])
      .flatMap((queries) => queries.intent ?? []);
    expect(intents.flatMap((intent) => intent.action.map(nameOf))).toContain(
      'com.google.android.gms.wearable.CAPABILITY_CHANGED',
    );
  });

  it("meets Health Connect's conditions", () => {
    expect(apps.phone.properties['android.minSdkVersion']).toBe('26');
    expect(apps.phone.application['activity-alias'].map(nameOf)).toEqual(['ViewPermissionUsageActivity']);
  });
});

describe('the watch app', () => {
  it('asks for what a workout needs', () => {
    expect(permissionsOf(apps.watch)).toEqual([
      'ACTIVITY_RECOGNITION',
      'BODY_SENSORS',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_HEALTH',
      'HIGH_SAMPLING_RATE_SENSORS',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'VIBRATE',
      'WAKE_LOCK',
      'health.READ_HEART_RATE',
    ]);
  });

  it('runs in the background for the workout only', () => {
    expect(serviceTypesOf(apps.watch)).toEqual(['health']);
  });

  it("is a Wear OS 3 companion that can share the phone app's listing", () => {
    const { own, application, properties, versionCode } = apps.watch;
    const standalone = Manifest.getMainApplicationMetaDataValue(
      own,
      'com.google.android.wearable.standalone',
    );
    expect(own.manifest['uses-feature'].map(nameOf)).toEqual(['android.hardware.type.watch']);
    expect(application['uses-library'].map(nameOf)).toEqual(['com.google.android.wearable']);
    expect([standalone, properties['android.minSdkVersion']]).toEqual(['false', '30']);
    expect(versionCode).toBe(apps.phone.versionCode + 1);
    expect(apps.phone.own.manifest['uses-feature']).toBeUndefined();
  });

  it('lights a dark screen when it is opened', () => {
    expect(Manifest.getMainActivityOrThrow(apps.watch.own).$['android:turnScreenOn']).toBe('true');
  });

  it('opens on black and closes with a swipe', async () => {
    const path = join(apps.watch.project, 'app/src/main/res/values/styles.xml');
    const theme = Styles.getStylesGroupAsObject(await Styles.readStylesXMLAsync({ path }), {
      name: 'AppTheme',
    });
    expect(Manifest.getMainActivityOrThrow(apps.watch.own).$['android:theme']).toBe('@style/AppTheme');
    expect(theme).toMatchObject({
      'android:windowBackground': '@android:color/black',
      'android:windowSwipeToDismiss': 'true',
    });
  });
});
