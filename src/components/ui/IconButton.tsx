import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SIZE } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  ground?: ColorName;
  color?: ColorName;
  disabled?: boolean;
};

export function IconButton({ icon, label, ground = 'clear', color = 'text', ...rest }: Props): ReactElement {
  const backgroundColor = usePalette()[ground];
  return (
    <Touchable aria-label={label} style={[styles.button, { backgroundColor }]} {...rest}>
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.round,
    height: SIZE.target,
    justifyContent: 'center',
    width: SIZE.target,
  },
});
