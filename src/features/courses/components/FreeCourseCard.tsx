import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { HeroCard } from '@/components/workout/HeroCard';
import { Still } from '@/components/workout/Thumbnail';
import type { CourseEntry } from '@/data/courses';
import { coverOf } from '@/figure/cover';
import { courseFacts } from '@/localization/courseFacts';
import { SPACE } from '@/theme/metrics';

export function FreeCourseCard({ course }: { course: CourseEntry }): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      testID="course-row"
      style={styles.card}
      onPress={() => router.navigate(`/course/${course.id}`)}
    >
      <HeroCard height={136} picture={<Still figureId={coverOf(course)} />}>
        <View style={styles.words}>
          <Text variant="eyebrow" color="accent">
            {t('catalogue.free')}
          </Text>
          <Text variant="heading">{t(`courses.${course.id}.title`)}</Text>
          <Text size={14}>{courseFacts(t, course)}</Text>
        </View>
      </HeroCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({ card: { marginVertical: SPACE.md }, words: { gap: 2 } });
