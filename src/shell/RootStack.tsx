import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';

import { useReducedMotion } from '@/components/ui/motion';
import { usePhoneSelector } from '@/store/hooks';
import { usePalette, useScheme } from '@/theme/usePalette';

import { Notices } from './Notices';

export function RootStack(): ReactElement {
  const hasAccepted = usePhoneSelector((state) => state.settings.acceptedNoticeAt !== null);
  const { background } = usePalette();
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const isMotionReduced = useReducedMotion();
  return (
    <ThemeProvider value={{ ...base, colors: { ...base.colors, background } }}>
      <Stack screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}>
        <Stack.Protected guard={!hasAccepted}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
        <Stack.Protected guard={hasAccepted}>
          <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
          <Stack.Screen name="course/[id]" />
          <Stack.Screen name="player" options={{ animation: 'fade', gestureEnabled: false }} />
          <Stack.Screen name="summary/[id]" options={{ animation: 'fade', gestureEnabled: false }} />
          <Stack.Screen
            name="paywall"
            options={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}
          />
        </Stack.Protected>
      </Stack>
      <Notices />
    </ThemeProvider>
  );
}
