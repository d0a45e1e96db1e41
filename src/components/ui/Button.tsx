import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { RADIUS, SIZE, SPACE } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = {
  primary: { ground: 'accent', ink: 'onAccent' },
  rest: { ground: 'rest', ink: 'onRest' },
  secondary: { ground: 'inset', ink: 'text' },
  soft: { ground: 'soft', ink: 'accent' },
  raised: { ground: 'card', ink: 'accent' },
  danger: { ground: 'dangerTint', ink: 'danger' },
  plain: { ground: 'clear', ink: 'accent' },
} as const;

type Props = {
  label: string;
  onPress: () => void;
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
  iconFilled?: boolean;
  iconSize?: number;
  labelSize?: number;
  /** For a label that has to fit a fixed place. */
  maxLabelScale?: number;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button(props: Props): ReactElement {
  const { label, onPress, tone = 'primary', icon, iconFilled, iconSize = 18, disabled, busy, style } = props;
  const palette = usePalette();
  const { ground, ink } = TONES[tone];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : onPress}
      style={[styles.button, { backgroundColor: palette[ground] }, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        icon && <Icon icon={icon} size={iconSize} color={ink} filled={iconFilled} />
      )}
      <Text
        variant="label"
        size={props.labelSize}
        maxFontSizeMultiplier={props.maxLabelScale ?? 2}
        color={ink}
        centered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderCurve: 'continuous',
    borderRadius: RADIUS.lg,
    flexDirection: 'row',
    gap: SPACE.sm,
    justifyContent: 'center',
    minHeight: SIZE.button,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  label: { flexShrink: 1 },
});
