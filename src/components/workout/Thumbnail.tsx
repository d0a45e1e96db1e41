import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { STILLS } from '@/assets/pictures/stills';
import type { CourseEntry } from '@/data/courses';
import { coverOf } from '@/figure/cover';
import type { FigureId } from '@/figure/figureId';
import { RADIUS, SPACE } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';
import { usePalette, useScheme } from '@/theme/usePalette';

type Size = { width?: number; height?: number };

/** Where a row's hairline starts after a thumbnail. */
export const THUMBNAIL_INSET = 92;

export function Still({ figureId }: { figureId: FigureId }): ReactElement {
  const scheme = useScheme();
  return (
    <Image
      source={STILLS[figureId][scheme]}
      recyclingKey={figureId}
      contentFit="contain"
      accessibilityLabel=""
      style={styles.still}
    />
  );
}

export function Thumbnail(props: Size & { figureId: FigureId; ground?: ColorName }): ReactElement {
  const { figureId, ground = 'hero', width = 72, height = 56 } = props;
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: usePalette()[ground], width, height }]}>
      <Still figureId={figureId} />
    </View>
  );
}

export function tintOf(course: CourseEntry): ColorName {
  return course.isFree ? 'hero' : `${course.category}Tint`;
}

export function CourseCover({ course, ...size }: Size & { course: CourseEntry }): ReactElement {
  return <Thumbnail figureId={coverOf(course)} ground={tintOf(course)} {...size} />;
}

const styles = StyleSheet.create({
  frame: { borderCurve: 'continuous', borderRadius: RADIUS.sm, padding: SPACE.xs },
  still: { flex: 1 },
});
