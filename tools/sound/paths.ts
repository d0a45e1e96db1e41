import { resolve } from 'node:path';

export function projectPath(...segments: string[]): string {
  return resolve(__dirname, '../..', ...segments);
}

export function packageFile(packageName: string, file: string): string {
  return resolve(__dirname, 'node_modules', packageName, file);
}
