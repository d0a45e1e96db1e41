import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { Icon } from './Icon';
import { Inline } from './Inline';
import { Text } from './Text';

type Props = { icon: LucideIcon; label: string };

export function Chip({ icon, label }: Props): ReactElement {
  const backgroundColor = usePalette().inset;
  return (
    <Inline gap={6} style={[styles.chip, { backgroundColor }]}>
      <Icon icon={icon} size={15} color="text" />
      <Text size={13} weight="SemiBold" color="text">
        {label}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: RADIUS.round, paddingHorizontal: SPACE.md, paddingVertical: 6 },
});
