import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADIUS, SPACE } from '@/theme/metrics';
import { themedStyles } from '@/theme/usePalette';

import { Text } from '../ui/Text';

type Props = PropsWithChildren<{
  /** Should fill the place it is given. */
  picture: ReactNode;
  height: number;
}>;

const FLOOR = 36;

/** Words on the left, the coach on the right. */
export function HeroCard({ picture, height, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, { minHeight: height }]}>
      <View style={[styles.pictureSide, { height: height - SPACE.xl }]}>
        <View style={[styles.disc, { top: height * 0.1, width: height * 0.85 }]} />
      </View>
      <View style={styles.floor} />
      <View style={[styles.pictureSide, { height: height - SPACE.xl }]}>{picture}</View>
      <View style={styles.words}>{children}</View>
    </View>
  );
}

/** Sized by the screen, so that its longest word fits beside the coach. */
export function HeroTitle({ level, children }: { level: number; children: string }): ReactElement {
  const size = Math.min(34, Math.floor(useWindowDimensions().width * 0.085));
  return (
    <Text variant="display" size={size} role="heading" aria-level={level} maxFontSizeMultiplier={1}>
      {children}
    </Text>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    card: {
      backgroundColor: palette.hero,
      borderCurve: 'continuous',
      borderRadius: RADIUS.lg,
      overflow: 'hidden',
    },
    pictureSide: { bottom: 10, position: 'absolute', right: SPACE.sm, width: '39%' },
    disc: {
      alignSelf: 'center',
      aspectRatio: 1,
      backgroundColor: palette.heroDisc,
      borderRadius: RADIUS.round,
    },
    floor: {
      backgroundColor: palette.heroFloor,
      bottom: 0,
      height: FLOOR,
      position: 'absolute',
      width: '100%',
    },
    words: {
      gap: SPACE.sm,
      paddingBottom: FLOOR + SPACE.xs,
      paddingLeft: SPACE.xl,
      paddingTop: SPACE.xl,
      width: '59%',
    },
  }),
);
