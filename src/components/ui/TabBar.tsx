import { BlurView } from 'expo-blur';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADIUS, SIZE, SPACE } from '@/theme/metrics';
import { themedStyles, useScheme } from '@/theme/usePalette';

import { Icon } from './Icon';
import { useSpring } from './motion';
import { useTabBarBottom } from './TabScreen';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  tabs: readonly { label: string; icon: LucideIcon; onPress: () => void }[];
  selected: number;
};

const BORDER = 1;
const PADDING = 5;

export function TabBar({ tabs, selected }: Props): ReactElement {
  const styles = useStyles();
  const tabWidth = (useWindowDimensions().width - 2 * (SPACE.xl + BORDER + PADDING)) / tabs.length;
  const place = useSpring(selected);
  return (
    <View role="tablist" style={[styles.bar, { bottom: useTabBarBottom() }]}>
      <BlurView intensity={80} tint={useScheme()} style={styles.glass} />
      <View style={[styles.glass, styles.tint]} />
      <Animated.View
        style={[
          styles.highlight,
          { width: tabWidth, transform: [{ translateX: Animated.multiply(place, tabWidth) }] },
        ]}
      />
      {tabs.map(({ label, icon, onPress }, index) => {
        const color = index === selected ? 'accent' : 'secondaryText';
        return (
          <Touchable
            key={label}
            role="tab"
            aria-selected={index === selected}
            onPress={onPress}
            style={styles.tab}
          >
            <Icon icon={icon} size={22} color={color} />
            <Text size={12} weight="SemiBold" color={color} maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    bar: {
      borderColor: palette.glassBorder,
      borderRadius: RADIUS.round,
      borderWidth: BORDER,
      boxShadow: `0 6px 20px ${palette.shadow}`,
      flexDirection: 'row',
      height: SIZE.tabBar,
      left: SPACE.xl,
      padding: PADDING,
      position: 'absolute',
      right: SPACE.xl,
    },
    glass: { borderRadius: SIZE.tabBar / 2, inset: 0, overflow: 'hidden', position: 'absolute' },
    tint: { backgroundColor: palette.glass },
    highlight: {
      backgroundColor: palette.soft,
      borderRadius: RADIUS.round,
      bottom: PADDING,
      left: PADDING,
      position: 'absolute',
      top: PADDING,
    },
    tab: { alignItems: 'center', flex: 1, gap: 1, justifyContent: 'center' },
  }),
);
