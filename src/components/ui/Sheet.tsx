import { useIsFocused } from 'expo-router';
import { type PropsWithChildren, type ReactElement, useEffect, useLayoutEffect } from 'react';
import { Animated, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACE } from '@/theme/metrics';
import { themedStyles } from '@/theme/usePalette';

import { LiveText } from './LiveText';
import { useSpring } from './motion';
import { Text } from './Text';
import { sheetClosings, useDoubleTapGuard } from './useDoubleTapGuard';

type Props = PropsWithChildren<{ title: string; note?: string; onClose: () => void }>;

const RISE = 120;

/** A question from the bottom of the screen. It is open for as long as it is mounted. */
export function Sheet({ title, note, onClose, children }: Props): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  // The Modal's own animation is left off: iOS refuses to present one while another is still leaving.
  const translateY = useSpring(0, RISE);
  const guard = useDoubleTapGuard();
  const isFocused = useIsFocused();

  useLayoutEffect(() => () => sheetClosings.emit(), []);
  useEffect(() => {
    if (!isFocused) onClose();
  }, [isFocused, onClose]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={styles.scrim}>
        <View
          style={[styles.outside, guard, { minHeight: top + SPACE.lg }]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <Animated.View style={[styles.sheet, guard, { transform: [{ translateY }] }]}>
          <ScrollView contentContainerStyle={[styles.content, { paddingBottom: Math.max(bottom, SPACE.lg) }]}>
            <View style={styles.words}>
              <Text variant="title" size={22} role="heading">
                {title}
              </Text>
              {note !== undefined && <LiveText>{note}</LiveText>}
            </View>
            {children}
          </ScrollView>
        </Animated.View>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    scrim: { backgroundColor: palette.scrim, flex: 1 },
    outside: { flexGrow: 1 },
    sheet: {
      backgroundColor: palette.card,
      borderTopLeftRadius: RADIUS.xl,
      borderTopRightRadius: RADIUS.xl,
      flexShrink: 1,
      overflow: 'hidden',
    },
    content: { gap: SPACE.sm, padding: SPACE.lg },
    words: { gap: SPACE.sm, paddingHorizontal: SPACE.xs, paddingVertical: SPACE.sm },
  }),
);
