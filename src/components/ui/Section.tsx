import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';

import { Inline } from './Inline';
import { Text } from './Text';

type Props = PropsWithChildren<{ title: string; aside?: string; color?: ColorName }>;

export function Section({ title, aside, color, children }: Props): ReactElement {
  return (
    <View>
      <Inline apart style={styles.heading}>
        <Text variant="eyebrow" color={color} role="heading" aria-level={2}>
          {title}
        </Text>
        {aside !== undefined && <Text variant="small">{aside}</Text>}
      </Inline>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: SPACE.xs, paddingVertical: SPACE.sm } });
