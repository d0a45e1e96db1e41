import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { FreeCourseWords } from '@/components/workout/FreeCourseWords';
import { HeroCard } from '@/components/workout/HeroCard';
import { Still } from '@/components/workout/Thumbnail';
import type { CourseEntry } from '@/data/courses';
import { coverOf } from '@/figure/cover';
import { SPACE } from '@/theme/metrics';

export function FreeCourseCard({ course }: { course: CourseEntry }): ReactElement {
  return (
    <Touchable
      testID="course-row"
      style={styles.card}
      onPress={() => router.navigate(`/course/${course.id}`)}
    >
      <HeroCard height={136} picture={<Still figureId={coverOf(course)} />}>
        <View style={styles.words}>
          <FreeCourseWords course={course} />
        </View>
      </HeroCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({ card: { marginVertical: SPACE.md }, words: { gap: 2 } });
