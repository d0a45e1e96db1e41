import type { ExpoConfig } from 'expo/config';

import { version } from '../../package.json';

export default {
  name: 'Onemat',
  slug: 'onemat-dev-phone',
  version,
  platforms: ['web'],
  web: { output: 'single', favicon: '../../assets/icons/favicon.png' },
  experiments: { reactCompiler: true },
} satisfies ExpoConfig;
