import { ExpoRoot } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { Provider } from 'react-redux';

import { i18n } from '@/localization/i18n';
import { LanguageContext } from '@/localization/useLanguage';
import { usePhoneSelector } from '@/store/hooks';
import type { PhoneStore } from '@/store/phoneStore';
import { selectLanguage } from '@/store/selectors';
import { SchemeContext } from '@/theme/usePalette';

const routes = require.context('../app', true, /\.tsx$/);

function Screens(): ReactElement {
  return (
    <SchemeContext value={useColorScheme() === 'dark' ? 'dark' : 'light'}>
      <LanguageContext value={usePhoneSelector(selectLanguage)}>
        <ExpoRoot context={routes} />
        <StatusBar style="auto" />
      </LanguageContext>
    </SchemeContext>
  );
}

/** The store is launched outside React, so that a workout outlives anything that happens to its screens. */
export function PhoneApp({ launch }: { launch: Promise<PhoneStore> }): ReactElement | null {
  const [store, setStore] = useState<PhoneStore>();
  useEffect(() => void launch.then(setStore), [launch]);
  if (!store) return null;
  return (
    <Provider store={store}>
      <I18nextProvider i18n={i18n}>
        <Screens />
      </I18nextProvider>
    </Provider>
  );
}
