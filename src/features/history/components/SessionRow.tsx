import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import Watch from 'lucide-react-native/icons/watch';
import { lazy, type ReactElement, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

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

import { sessionFacts } from '../sessionFacts';

// The gesture library is large and only this needs it, so the rows are drawn first.
const SwipeToDelete = lazy(() => import('./SwipeToDelete'));

export function SessionRow({ session, onDelete }: { session: Session; onDelete: () => void }): ReactElement {
  const { t } = useTranslation();
  const uses24Hours = usePhoneSelector((state) => state.moment.uses24Hours);
  const title = t(`courses.${session.courseId}.title`);
  const time = formatTime(t, session.endedAt, uses24Hours);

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
  const row = (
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
  );
  return (
    <Suspense fallback={row}>
      <SwipeToDelete onSwipe={onDelete}>{row}</SwipeToDelete>
    </Suspense>
  );
}

const styles = StyleSheet.create({ when: { flex: 1 }, delete: { marginHorizontal: -SPACE.sm } });
