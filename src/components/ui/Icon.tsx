import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';

type Props = { icon: LucideIcon; size?: number; color?: ColorName; filled?: boolean };

export function Icon({ icon: Glyph, size = 20, color = 'secondaryText', filled }: Props): ReactElement {
  const ink = usePalette()[color];
  return (
    <View aria-hidden>
      <Glyph size={size} color={ink} fill={filled ? ink : 'none'} />
    </View>
  );
}
