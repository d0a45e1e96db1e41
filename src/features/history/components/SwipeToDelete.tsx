import Trash from 'lucide-react-native/icons/trash';
import { type PropsWithChildren, type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui/Icon';
import { themedStyles } from '@/theme/usePalette';

export default function SwipeToDelete({
  onSwipe,
  children,
}: PropsWithChildren<{ onSwipe: () => void }>): ReactElement {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);

  function closeAndReport(): void {
    swipeable.current?.close();
    onSwipe();
  }

  return (
    <GestureHandlerRootView testID="swipeable" style={styles.beneath}>
      <Swipeable
        ref={swipeable}
        childrenContainerStyle={styles.row}
        onSwipeableOpen={closeAndReport}
        renderRightActions={() => (
          <View style={styles.action}>
            <Icon icon={Trash} size={24} color="danger" />
          </View>
        )}
      >
        {children}
      </Swipeable>
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    beneath: { backgroundColor: palette.dangerTint },
    row: { backgroundColor: palette.card },
    action: { alignItems: 'center', justifyContent: 'center', width: 88 },
  }),
);
