import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { type PressableProps, StyleSheet, View } from 'react-native';

import { SIZE, SPACE } from '@/theme/metrics';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = Pick<PressableProps, 'onPress' | 'role' | 'aria-checked' | 'testID'> & {
  title: string;
  subtitle?: ReactNode;
  icon?: LucideIcon;
  picture?: ReactNode;
  trailing?: ReactNode;
  /** Like `trailing`, but wide: it drops below the title when the two do not fit. */
  control?: ReactNode;
  /** Shows that it leads to another screen. */
  leadsOn?: boolean;
};

export function Row({
  title,
  subtitle,
  icon,
  picture,
  trailing,
  control,
  leadsOn,
  ...rest
}: Props): ReactElement {
  const Frame = rest.onPress ? Touchable : View;
  return (
    <Frame style={[styles.row, picture !== undefined && styles.withPicture]} {...rest}>
      {icon && <Icon icon={icon} />}
      {picture}
      <View style={styles.middle}>
        <View style={styles.words}>
          <Text variant="label">{title}</Text>
          {typeof subtitle === 'string' ? <Text size={14}>{subtitle}</Text> : subtitle}
        </View>
        {control}
      </View>
      {trailing}
      {leadsOn && <Icon icon={ChevronRight} />}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACE.md,
    minHeight: SIZE.row,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  withPicture: { paddingLeft: SPACE.sm },
  middle: { alignItems: 'center', flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  words: { flexBasis: 104, flexGrow: 1, flexShrink: 1 },
});
