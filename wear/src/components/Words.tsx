import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { useLanguage } from '@/localization/useLanguage';
import { fontFamily, type Weight } from '@/theme/fonts';
import { type ColorName, DARK } from '@/theme/palette';

type Props = TextProps & { size: number; weight?: Weight; color?: ColorName; digits?: boolean };

/** Text on the watch. Each screen fits at one glance with no scrolling, so it keeps its size. */
export function Words({
  size,
  weight = 'SemiBold',
  color = 'text',
  digits,
  style,
  ...rest
}: Props): ReactElement {
  const language = useLanguage();
  return (
    <Text
      allowFontScaling={false}
      style={[
        {
          color: DARK[color],
          fontFamily: fontFamily(digits ? 'en' : language, weight),
          fontSize: size,
          fontVariant: digits ? ['tabular-nums'] : undefined,
          letterSpacing: size * (size > 20 ? -0.04 : -0.015),
          lineHeight: Math.round(size * 1.15),
          textAlign: 'center',
        },
        style,
      ]}
      {...rest}
    />
  );
}
