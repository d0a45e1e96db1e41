import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACE } from '@/theme/metrics';

import { Inline } from './Inline';
import { Text } from './Text';

type HeaderProps = { title: string; aside?: string };

export function useTabBarBottom(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACE.lg);
}

/** Lets the end of a list scroll clear of the floating tab bar. */
export function useTabContentStyle(): ViewStyle {
  return { paddingBottom: useTabBarBottom() + SIZE.tabBar + SPACE.lg, paddingHorizontal: SPACE.lg };
}

export function TabHeader({ title, aside }: HeaderProps): ReactElement {
  return (
    <Inline apart style={styles.header}>
      <Text variant="display" role="heading">
        {title}
      </Text>
      {aside !== undefined && <Text weight="SemiBold">{aside}</Text>}
    </Inline>
  );
}

export function BelowStatusBar({ children }: PropsWithChildren): ReactElement {
  return <View style={[styles.fill, { paddingTop: useSafeAreaInsets().top }]}>{children}</View>;
}

export function TabScreen({ children, ...header }: PropsWithChildren<HeaderProps>): ReactElement {
  return (
    <BelowStatusBar>
      <ScrollView contentContainerStyle={[useTabContentStyle(), styles.content]}>
        <TabHeader {...header} />
        {children}
      </ScrollView>
    </BelowStatusBar>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: SPACE.md },
  header: { alignItems: 'baseline', paddingHorizontal: SPACE.xs, paddingTop: SPACE.md, rowGap: 0 },
});
