import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SIZE, SPACE } from '@/theme/metrics';
import { themedStyles } from '@/theme/usePalette';

import { Icon } from './Icon';
import { Inline } from './Inline';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

type Props = PropsWithChildren<{
  icon: LucideIcon;
  text: string;
  /** Lies over the top of the screen. */
  floating?: boolean;
}>;

export function Banner({ icon, text, floating, children }: Props): ReactElement {
  const styles = useStyles();
  const marginTop = useSafeAreaInsets().top + SPACE.xs;
  useAnnouncement(text);
  return (
    <Inline
      role="alert"

      gap={SPACE.md}
      style={[styles.banner, floating && [styles.floating, { marginTop }]]}
    >
      <Icon icon={icon} color="accent" />
      <Text color="text" maxFontSizeMultiplier={floating ? 1.4 : 2} style={styles.text}>
        {text}
      </Text>
      {children}
    </Inline>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    banner: {
      backgroundColor: palette.card,
      borderColor: palette.glassBorder,
      borderRadius: RADIUS.md,
      borderWidth: 1,
      minHeight: SIZE.button,
      paddingHorizontal: SPACE.md,
      paddingVertical: SPACE.sm,
    },
    floating: { boxShadow: `0 6px 20px ${palette.shadow}`, marginHorizontal: SPACE.lg },
    text: { flex: 1 },
  }),
);
