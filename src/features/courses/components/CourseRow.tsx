import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { CourseCover, THUMBNAIL_INSET } from '@/components/workout/Thumbnail';
import type { CourseEntry } from '@/data/courses';
import { canPlay } from '@/domain/access';
import { courseFacts } from '@/localization/courseFacts';
import { usePhoneSelector } from '@/store/hooks';
import { selectFullAccess } from '@/store/selectors';
import { RADIUS, SPACE } from '@/theme/metrics';
import { themedStyles } from '@/theme/usePalette';

type Props = { course: CourseEntry; isFirst: boolean; isLast: boolean };

/** The list recycles rows, so each draws its own part of the category's card. */
export function CourseRow({ course, isFirst, isLast }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLocked = !canPlay(course, usePhoneSelector(selectFullAccess));

  function open(): void {
    router.navigate(`/course/${course.id}`);
    if (isLocked) router.navigate('/paywall');
  }

  return (
    <View style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider inset={THUMBNAIL_INSET} />}
      <Row
        testID="course-row"
        picture={<CourseCover course={course} />}
        title={t(`courses.${course.id}.title`)}
        subtitle={courseFacts(t, course)}
        trailing={
          isLocked && (
            <View role="img" aria-label={t('catalogue.locked')} style={styles.lock}>
              <Icon icon={Lock} size={16} />
            </View>
          )
        }
        leadsOn={!isLocked}
        onPress={open}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    slice: {
      backgroundColor: palette.card,
      borderColor: palette.hairline,
      borderLeftWidth: 1,
      borderRightWidth: 1,
    },
    first: { borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg, borderTopWidth: 1 },
    last: {
      borderBottomLeftRadius: RADIUS.lg,
      borderBottomRightRadius: RADIUS.lg,
      borderBottomWidth: 1,
      marginBottom: SPACE.md,
    },
    lock: { backgroundColor: palette.inset, borderRadius: RADIUS.round, padding: SPACE.sm },
  }),
);
