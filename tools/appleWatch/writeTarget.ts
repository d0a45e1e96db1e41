import { cpSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { buildBundle, ROOT } from './bundle';
import { generatedSwift } from './generatedSwift';
import permissionTexts from '../../plugins/permissionTexts.json';

const TARGET = join(ROOT, 'targets/watch');

function write(path: string, text: string): void {
  mkdirSync(dirname(join(TARGET, path)), { recursive: true });
  writeFileSync(join(TARGET, path), text);
}

for (const [path, text] of Object.entries(generatedSwift())) write(path, text);

// Xcode copies these to the top of the app's bundle.
rmSync(join(TARGET, 'Bundled'), { recursive: true, force: true });
write('Bundled/core.jsbundle', buildBundle());
cpSync(join(ROOT, 'assets/pictures/watch'), join(TARGET, 'Bundled'), { recursive: true });
cpSync(join(ROOT, 'assets/pictures/watchFrames.json'), join(TARGET, 'Bundled/watchFrames.json'));
for (const [language, { ios }] of Object.entries(permissionTexts)) {
  const lines = Object.entries(ios).map(([key, text]) => `${key} = ${JSON.stringify(text)};`);
  write(`Bundled/${language}.lproj/InfoPlist.strings`, lines.join('\n'));
}
