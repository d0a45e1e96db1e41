import type { Ports } from '@/runtime/ports';

import type { Locale } from './locale/locale';
import type { Sensors } from './sensors/sensors';

/** What an entry point hands to the watch core. */
export type WatchServices = Ports & { sensors: Sensors; locale: Locale };
