import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SIZE, SPACE } from '@/theme/metrics';
import { themedStyles } from '@/theme/usePalette';

import { IconButton } from './IconButton';

type Props = PropsWithChildren<{
  /** The round button at the top left. */
  exit?: 'back' | 'close';
  /** A full-width picture that the page opens with. */
  hero?: ReactNode;
  /** Stays in reach at the bottom while the rest scrolls. */
  footer?: ReactNode;
}>;

/** A link can open a page with nothing beneath it. */
export function leavePage(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** A screen outside the tabs. */
export function Page({ exit, hero, footer, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const paddingBottom = Math.max(bottom, SPACE.lg);
  return (
    <View style={styles.page}>
      <View style={[hero !== undefined && styles.behindStatusBar, { height: top }]} />
      {exit && (
        <View style={[styles.exit, { top: top + SPACE.sm }]}>
          <IconButton
            icon={exit === 'back' ? ChevronLeft : X}
            label={t(`common.${exit}`)}
            ground="card"
            onPress={leavePage}
          />
        </View>
      )}
      <ScrollView tabIndex={0}>
        {hero}
        <View style={[styles.content, exit && !hero && styles.belowExit, !footer && { paddingBottom }]}>
          {children}
        </View>
      </ScrollView>
      {footer !== undefined && <View style={[styles.footer, { paddingBottom }]}>{footer}</View>}
    </View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    page: { backgroundColor: palette.background, flex: 1 },
    behindStatusBar: { backgroundColor: palette.hero },
    exit: {
      borderRadius: RADIUS.round,
      boxShadow: `0 2px 8px ${palette.shadow}`,
      left: SPACE.lg,
      position: 'absolute',
      zIndex: 1,
    },
    content: { gap: SPACE.md, padding: SPACE.lg },
    belowExit: { paddingTop: SIZE.target + SPACE.xxl },
    footer: {
      borderColor: palette.hairline,
      borderTopWidth: 1,
      gap: SPACE.sm,
      paddingHorizontal: SPACE.lg,
      paddingTop: SPACE.md,
    },
  }),
);
