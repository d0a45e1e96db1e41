import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '..');

/** Keeps Expo's command line from calling home or fetching a debugger. */
const OFFLINE = { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Starts `expo` in a workspace. It is stopped when this process ends. */
export function startExpo(workspace: string, args: string[]): ChildProcess {
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: path.join(ROOT, workspace),
    env: { ...process.env, ...OFFLINE },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  process.once('exit', () => child.kill());
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(1));
  return child;
}

export async function runExpo(workspace: string, args: string[]): Promise<void> {
  const [code] = await once(startExpo(workspace, args), 'exit');
  if (code !== 0) throw new Error(`expo ${args.join(' ')} failed in ${workspace}`);
}
