import { execFileSync } from 'node:child_process';

import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

/** Gives the Apple Watch target its JavaScript bundle, move frames and translated usage texts. */
const withAppleWatchFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    (mod) => {
      // In a process of its own, because Expo's loader does not know the `@/` paths.
      execFileSync(process.execPath, ['--import', 'tsx', 'tools/appleWatch/writeTarget.ts'], {
        cwd: mod.modRequest.projectRoot,
      });
      return mod;
    },
  ]);

export default withAppleWatchFiles;
