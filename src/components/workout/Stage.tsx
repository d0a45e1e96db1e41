import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADIUS, SPACE } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { Coach, type CoachProps } from './Coach';

type Props = PropsWithChildren<{
  cast: readonly Omit<CoachProps, 'tone'>[];
  tone?: CoachProps['tone'];
  heading?: ReactNode;
  style?: StyleProp<ViewStyle>;
}>;

/** How far the mat lies in front of the horizon. */
const FOREGROUND = 32;

/** The coach before a disc, on a floor that holds `children`. */
export function Stage({ cast, tone = 'hero', heading, style, children }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View
      style={[styles.stage, { backgroundColor: tone === 'hero' ? palette.hero : palette.restCard }, style]}
    >
      {heading}
      <View style={styles.arena}>
        <View style={styles.sky}>
          <View style={[styles.disc, { backgroundColor: palette[`${tone}Disc`] }]} />
        </View>
        <View style={styles.cast}>
          {cast.map((coach, index) => (
            <Coach key={index} tone={tone} style={styles.coach} {...coach} />
          ))}
        </View>
      </View>
      <View style={[styles.floor, { backgroundColor: palette[`${tone}Floor`] }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { borderCurve: 'continuous', overflow: 'hidden' },
  arena: { flexGrow: 1, marginTop: SPACE.sm, minHeight: 72, zIndex: 1 },
  sky: {
    alignItems: 'center',
    bottom: 0,
    height: '100%',
    maxHeight: 256,
    overflow: 'hidden',
    position: 'absolute',
    width: '100%',
  },
  disc: { aspectRatio: 1, borderRadius: RADIUS.round, height: '132%' },
  cast: {
    bottom: -FOREGROUND,
    flexDirection: 'row',
    gap: SPACE.xs,
    left: SPACE.lg,
    pointerEvents: 'none',
    position: 'absolute',
    right: SPACE.lg,
    top: SPACE.xs,
  },
  coach: { flex: 1 },
  floor: {
    gap: SPACE.sm,
    paddingBottom: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingTop: FOREGROUND + SPACE.xs,
  },
});
