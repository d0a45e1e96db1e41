import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Side } from '@/domain/course';
import type { FigureId } from '@/figure/figureId';
import { usePalette, useScheme } from '@/theme/usePalette';

import { Figure } from '../figure/Figure';
import { useReducedMotion } from '../ui/motion';

export type CoachProps = {
  figureId: FigureId;
  side?: Side;
  /** An `ambient` animation gives way to reduced motion. A `demonstration` is the lesson itself, and does not. */
  motion: 'still' | 'ambient' | 'demonstration';
  tone?: 'hero' | 'rest';
};

/** The figure in the theme's colours. She rests while another screen covers hers. */
export function Coach({
  motion,
  tone = 'hero',
  ...rest
}: CoachProps & { style: StyleProp<ViewStyle> }): ReactElement {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const moves = motion === 'demonstration' || (motion === 'ambient' && !isMotionReduced);
  return (
    <Figure
      playing={moves && isFocused}
      scheme={useScheme()}
      matColor={usePalette()[`${tone}Mat`]}
      {...rest}
    />
  );
}
