import { Children, Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACE } from '@/theme/metrics';
import { themedStyles } from '@/theme/usePalette';

export function Card({ style, ...rest }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]} {...rest} />;
}

export function Divider({ inset }: { inset: number }): ReactElement {
  return <View style={[useStyles().divider, { marginLeft: inset }]} />;
}

/** Rows with a hairline between them, which starts `inset` from the left. */
export function ListCard({ children, inset = 48 }: PropsWithChildren<{ inset?: number }>): ReactElement {
  return (
    <View style={useStyles().card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <Fragment>
          {index > 0 && <Divider inset={inset} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    card: {
      backgroundColor: palette.card,
      borderColor: palette.hairline,
      borderCurve: 'continuous',
      borderRadius: RADIUS.lg,
      borderWidth: 1,
      overflow: 'hidden',
    },
    padded: { gap: SPACE.md, padding: SPACE.md },
    divider: { backgroundColor: palette.hairline, height: 1 },
  }),
);
