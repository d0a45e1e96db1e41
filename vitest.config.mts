import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

const folder = (name: string): string => fileURLToPath(new URL(name, import.meta.url));
const RELEASE_CHECKS = 'tools/release/**/*.test.ts';

export default defineConfig({
  resolve: { alias: { '@/assets': folder('assets'), '@/modules': folder('modules'), '@': folder('src') } },
  test: {
    testTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['**/*.test.{ts,tsx}'],
          exclude: ['**/node_modules/**', 'e2e/**', RELEASE_CHECKS],
        },
      },
      { extends: true, test: { name: 'release', include: [RELEASE_CHECKS], hookTimeout: 300_000 } },
    ],
  },
});
