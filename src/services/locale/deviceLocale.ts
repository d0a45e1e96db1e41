import { getLocales } from 'expo-localization';

import { onForeground } from '../lifecycle/foreground';
import type { Locale } from './locale';

// The language is changed in the system's settings, so coming back is the time to look again.
export const deviceLocale: Locale = { tag: () => getLocales()[0].languageTag, onChange: onForeground };
