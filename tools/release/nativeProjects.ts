import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join, relative, resolve } from 'node:path';
import { promisify } from 'node:util';

export const ROOT = resolve(import.meta.dirname, '../..');

export type NativeApp = { folder: '.' | 'wear'; platform: 'ios' | 'android' };
export const IPHONE: NativeApp = { folder: '.', platform: 'ios' };
export const ANDROID: NativeApp = { folder: '.', platform: 'android' };
export const WEAR: NativeApp = { folder: 'wear', platform: 'android' };

const UNCOPIED_NAMES = ['node_modules', '.git', '.expo', '.venv', 'dist', 'test-results'];
const GENERATED = [
  'ios',
  'android',
  'wear/android',
  'targets/watch/Bundled',
  'targets/watch/Assets.xcassets',
];

async function runTool(tool: string, args: string[], cwd: string): Promise<string> {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return (await promisify(execFile)(join(ROOT, 'node_modules/.bin', tool), args, { cwd, env })).stdout;
}

/** A temporary copy of the repository, so that generated projects stay out of it. The caller removes it. */
export function copyRepository(): string {
  const copy = mkdtempSync(join(tmpdir(), 'onemat-prebuild-'));
  const filter = (path: string): boolean =>
    !UNCOPIED_NAMES.includes(basename(path)) && !GENERATED.includes(relative(ROOT, path));
  cpSync(ROOT, copy, { recursive: true, filter });
  symlinkSync(join(ROOT, 'node_modules'), join(copy, 'node_modules'));
  return copy;
}

/** Generates the app's native project in the copy, and returns its folder. */
export async function prebuild(copy: string, { folder, platform }: NativeApp): Promise<string> {
  await runTool('expo', ['prebuild', '--no-install', '--platform', platform], join(copy, folder));
  return join(copy, folder, platform);
}

type ExpoModules = {
  modules: { packageName: string; projects?: { sourceDir: string }[]; pods?: { podspecDir: string }[] }[];
};
type ReactNativeModules = { dependencies: Record<string, { root: string }> };

/** Each package that autolinking builds into the app, with the folders of its native code. */
export async function linkedPackages({ folder, platform }: NativeApp): Promise<Map<string, string[]>> {
  const ask = (command: string, target: string): Promise<string> =>
    runTool('expo-modules-autolinking', [command, '--platform', target, '--json'], join(ROOT, folder));
  const expo: ExpoModules = JSON.parse(await ask('resolve', platform === 'ios' ? 'apple' : platform));
  const reactNative: ReactNativeModules = JSON.parse(await ask('react-native-config', platform));

  const linked = new Map<string, string[]>();
  for (const { packageName, projects = [], pods = [] } of expo.modules) {
    linked.set(packageName, [
      ...projects.map((project) => project.sourceDir),
      ...pods.map((pod) => pod.podspecDir),
    ]);
  }
  for (const [name, { root }] of Object.entries(reactNative.dependencies)) {
    linked.set(name, [...(linked.get(name) ?? []), join(root, platform)]);
  }
  return linked;
}
