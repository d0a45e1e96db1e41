import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '@/theme/metrics';

type Props = ViewProps & {
  gap?: number;
  /** Pushes the ends apart, and wraps when they no longer fit. */
  apart?: boolean;
  wraps?: boolean;
};

/** Things side by side, centred on one line. */
export function Inline({ gap = SPACE.sm, apart, wraps = apart, style, ...rest }: Props): ReactElement {
  return (
    <View style={[styles.line, { gap }, apart && styles.apart, wraps && styles.wraps, style]} {...rest} />
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'center', flexDirection: 'row', maxWidth: '100%' },
  apart: { justifyContent: 'space-between' },
  wraps: { flexWrap: 'wrap' },
});
