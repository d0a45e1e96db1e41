import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import Watch from 'lucide-react-native/icons/watch';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Inline';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { CourseCover } from '@/components/workout/Thumbnail';
import { courseById } from '@/data/courses';
import type { Session } from '@/domain/workout/view';
import { formatTime } from '@/localization/dates';
import { usePhoneSelector } from '@/store/hooks';
import { SPACE } from '@/theme/metrics';
import { themedStyles } from '@/theme/usePalette';

import { sessionFacts } from '../sessionFacts';

export function SessionRow({ session, onDelete }: { session: Session; onDelete: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  const localeTag = usePhoneSelector((state) => state.moment.localeTag);
  const title = t(`courses.${session.courseId}.title`);
  const time = formatTime(session.endedAt, localeTag);

  function askAfterSwipe(): void {
    swipeable.current?.close();
    onDelete();
  }

  const subtitle = (
    <>
      <Text size={14}>{sessionFacts(t, session)}</Text>
      <Inline gap={SPACE.xs}>
        <View role="img" aria-label={t(`history.${session.device}`)}>
          <Icon icon={session.device === 'watch' ? Watch : Smartphone} size={13} />
        </View>
        <Text variant="small" style={styles.when}>
          {session.kind === 'partial' ? `${time} · ${t('history.partial')}` : time}
        </Text>
      </Inline>
    </>
  );
  return (
    <GestureHandlerRootView style={styles.beneath}>
      <Swipeable
        ref={swipeable}
        childrenContainerStyle={styles.row}
        onSwipeableOpen={askAfterSwipe}
        renderRightActions={() => (
          <View style={styles.action}>
            <Icon icon={Trash} size={24} color="danger" />
          </View>
        )}
      >
        <Row
          testID="history-row"
          picture={<CourseCover course={courseById(session.courseId)} />}
          title={title}
          subtitle={subtitle}
          trailing={
            <View style={styles.delete}>
              <IconButton
                icon={Trash}
                label={t('history.deleteNamed', { title })}
                color="secondaryText"
                onPress={onDelete}
              />
            </View>
          }
        />
      </Swipeable>
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    beneath: { backgroundColor: palette.dangerTint },
    row: { backgroundColor: palette.card },
    when: { flex: 1 },
    action: { alignItems: 'center', justifyContent: 'center', width: 88 },
    delete: { marginHorizontal: -SPACE.sm },
  }),
);
