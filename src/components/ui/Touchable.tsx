import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { PRESSED } from '@/theme/metrics';

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

const DISABLED = { opacity: 0.45 };

export function Touchable({ style, role = 'button', ...rest }: Props): ReactElement {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && PRESSED, rest.disabled && DISABLED]}
      {...rest}
    />
  );
}
