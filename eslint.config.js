const { readdirSync } = require('node:fs');

const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// Top to bottom: a folder of src/ imports only from those after it.
const LAYERS = [
  'app',
  'shell',
  'features',
  'components',
  'store',
  'watch',
  'services',
  'runtime',
  'storage',
  'figure',
  'theme',
  'localization',
  'data',
  'domain',
];
const SHIPPED = ['index.tsx', '{src,wear,modules,targets}/**/*.{ts,tsx}'];
const BARE_ENGINE = ['src/{domain,data,storage,runtime,watch}/**/*.ts'];
const TESTS = ['**/*.test.{ts,tsx}', 'e2e/**'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higher) => `./src/${higher}`),
  message: 'Imports run down the layers only.',
}));
const featureZones = readdirSync('src/features').map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
  message: 'No feature imports another.',
}));
const toolingZone = {
  target: '.',
  from: ['./dev', './tools', './bench', './e2e'],
  message: 'This file ships.',
};

module.exports = defineConfig([
  {
    ignores: [
      '**/dist',
      '**/.expo',
      '**/.venv',
      'ios',
      'android',
      'wear/android',
      '**/expo-env.d.ts',
      'targets/watch/Bundled',
      'assets',
    ],
  },
  expo,
  {
    settings: { 'import/internal-regex': '^@/' },
    // These parse every dependency, and TypeScript already covers them.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
        },
      ],
      'max-lines': ['error', 500],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    // It has a package of its own, which `npm ci` does not install.
    files: ['tools/sound/**'],
    rules: { 'import/no-unresolved': ['error', { ignore: ['^subset-font$', '^@tonejs/midi$'] }] },
  },
  {
    files: SHIPPED,
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...featureZones, toolingZone] }],
    },
  },
  {
    files: BARE_ENGINE,
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react*', '@react-native*', 'expo*', '@reduxjs/*', 'i18next', '@shopify/*', 'node:*'] },
      ],
      'no-restricted-globals': [
        'error',
        ...['setTimeout', 'setInterval', 'performance', 'console', 'Intl', 'structuredClone', 'TextEncoder'],
      ],
      'no-restricted-properties': ['error', { object: 'Date', property: 'now' }],
    },
  },
]);
