import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeProps, type TextStyle } from 'react-native';

import { useLanguage } from '@/localization/useLanguage';
import { fontFamily, maxTextScale, type Weight } from '@/theme/fonts';
import type { ColorName } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';

const VARIANTS = {
  display: { size: 34, weight: 'ExtraBold', color: 'text' },
  title: { size: 28, weight: 'ExtraBold', color: 'text' },
  heading: { size: 18, weight: 'SemiBold', color: 'text' },
  label: { size: 16, weight: 'SemiBold', color: 'text' },
  body: { size: 15, weight: 'Regular', color: 'secondaryText' },
  small: { size: 13, weight: 'Regular', color: 'secondaryText' },
  eyebrow: { size: 12, weight: 'SemiBold', color: 'secondaryText' },
} as const;

/** These characters fill their square, so a title reads as large at a smaller size. */
const LARGEST_CJK = 28;

type Props = NativeProps & {
  variant?: keyof typeof VARIANTS;
  size?: number;
  weight?: Weight;
  color?: ColorName;
  centered?: boolean;
  /** Numbers of even width, the same in every language. */
  digits?: boolean;
};

export function Text({
  variant = 'body',
  size,
  weight,
  color,
  centered,
  digits,
  style,
  ...rest
}: Props): ReactElement {
  const palette = usePalette();
  const interfaceLanguage = useLanguage();
  const language = digits ? 'en' : interfaceLanguage;
  const preset = VARIANTS[variant];
  const fontSize = size ?? (language === 'en' ? preset.size : Math.min(preset.size, LARGEST_CJK));
  const isLargeLatin = language === 'en' && fontSize >= 24;
  const look: TextStyle = {
    color: palette[color ?? preset.color],
    fontFamily: fontFamily(language, weight ?? preset.weight),
    fontSize,
    lineHeight: Math.round(fontSize * (isLargeLatin ? 1.15 : 1.35)),
    ...(isLargeLatin && { letterSpacing: fontSize * -0.025 }),
    ...(variant === 'eyebrow' && { letterSpacing: 1, textTransform: 'uppercase' }),
    ...(centered && { textAlign: 'center' }),
    ...(digits && { fontVariant: ['tabular-nums'] }),
  };
  return <NativeText maxFontSizeMultiplier={maxTextScale(fontSize)} style={[look, style]} {...rest} />;
}
