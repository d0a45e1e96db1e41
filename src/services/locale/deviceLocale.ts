import { getCalendars, getLocales } from 'expo-localization';

import { onFrontChange } from '../lifecycle/foreground';
import type { PhoneServices } from '../phoneServices';

export const deviceLocale: PhoneServices['locale'] = {
  tag: () => getLocales()[0].languageTag,
  uses24Hours: () => getCalendars()[0].uses24hourClock ?? true,
  // Both are changed in the system's settings, so coming back is the time to look again.
  onChange: onFrontChange,
};
