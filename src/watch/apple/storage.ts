import type { KeyValue } from '@/storage/keyValue';

import type { Host } from './host';

/** Tells our files from what an interrupted atomic write leaves behind. */
const ENDING = '.json';

// Swift reaches files through URLs, so a name has neither a slash nor a percent sign.
const fileOf = (key: string): string => encodeURIComponent(key).replaceAll('%', '+') + ENDING;
const keyOf = (name: string): string =>
  decodeURIComponent(name.slice(0, -ENDING.length).replaceAll('+', '%'));

/** One file a key. */
export function createStorage({ ask }: Host): KeyValue {
  return {
    getItem: async (key) => (await ask({ kind: 'readFile', name: fileOf(key) }, 'file')).text,
    setItem: async (key, text) => void (await ask({ kind: 'writeFile', name: fileOf(key), text }, 'done')),
    removeItem: async (key) => void (await ask({ kind: 'removeFile', name: fileOf(key) }, 'done')),
    async getAllKeys() {
      const { names } = await ask({ kind: 'listFiles' }, 'files');
      return names.filter((name) => name.endsWith(ENDING)).map(keyOf);
    },
  };
}
