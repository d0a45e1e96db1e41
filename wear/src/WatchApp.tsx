import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useSyncExternalStore } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LanguageContext } from '@/localization/useLanguage';
import { DARK } from '@/theme/palette';
import type { WatchCore } from '@/watch/watchCore';
import type { WatchScreen } from '@/watch/watchView';

import { Notice } from './components/Notice';
import { ActContext, DeafToContext, FaceContext, FACES } from './face';
import { EndScreen } from './screens/EndScreen';
import { IdleScreen } from './screens/IdleScreen';
import { PausedScreen } from './screens/PausedScreen';
import { PlayingScreen } from './screens/PlayingScreen';
import { SummaryScreen } from './screens/SummaryScreen';

function Screen({ screen }: { screen: WatchScreen }): ReactElement {
  switch (screen.kind) {
    case 'idle':
      return <IdleScreen {...screen} />;
    case 'work':
    case 'rest':
      return <PlayingScreen {...screen} />;
    case 'paused':
      return <PausedScreen {...screen} />;
    case 'end':
      return <EndScreen {...screen} />;
    case 'summary':
      return <SummaryScreen {...screen} />;
  }
}

function KeepScreenOn(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function WatchApp({ core }: { core: WatchCore }): ReactElement {
  const view = useSyncExternalStore(core.onView, core.view);
  const window = useWindowDimensions();
  const face = window.height > window.width * 1.05 ? FACES.rectangular : FACES.round;
  const scale = Math.min(window.width / face.width, window.height / face.height);
  return (
    <View style={styles.glass}>
      {view && (
        <View style={{ width: face.width, height: face.height, transform: [{ scale }] }}>
          <FaceContext value={face}>
            <ActContext value={core.act}>
              <LanguageContext value={view.language}>
                <DeafToContext value={view.deafTo}>
                  <Screen screen={view.screen} />
                </DeafToContext>
                {view.notice && <Notice {...view.notice} />}
              </LanguageContext>
            </ActContext>
          </FaceContext>
          {view.keepScreenOn && <KeepScreenOn />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  glass: { alignItems: 'center', backgroundColor: DARK.background, flex: 1, justifyContent: 'center' },
});
