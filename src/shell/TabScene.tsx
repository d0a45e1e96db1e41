import { useIsFocused } from 'expo-router';
import { type PropsWithChildren, type ReactElement, useDeferredValue } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { InViewContext } from '@/store/hooks';

export function TabScene({ children }: PropsWithChildren): ReactElement {
  const isFocused = useIsFocused();
  // A tab that is mounted ahead of time renders in the background, where a tap can interrupt it.
  const isDue = useDeferredValue(true, isFocused);
  return (
    <View style={[styles.scene, !isFocused && styles.behind]}>
      <InViewContext value={isFocused}>{(isFocused || isDue) && children}</InViewContext>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  // A phone detaches the other tabs. A browser would go on painting them, and let the keyboard into them.
  behind: Platform.select({ web: { visibility: 'hidden' }, default: {} }),
});
