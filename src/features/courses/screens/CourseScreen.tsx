import { router } from 'expo-router';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { Stage } from '@/components/workout/Stage';
import type { CourseEntry } from '@/data/courses';
import { canPlay } from '@/domain/access';
import { coverOf } from '@/figure/cover';
import { usePhoneSelector } from '@/store/hooks';
import { selectFullAccess } from '@/store/selectors';
import { SPACE } from '@/theme/metrics';

import { CourseChips } from '../components/CourseChips';
import { MoveList } from '../components/MoveList';
import { StartButtons } from '../components/StartButtons';

export function CourseScreen({ course }: { course: CourseEntry }): ReactElement {
  const { t } = useTranslation();
  const isPlayable = canPlay(course, usePhoneSelector(selectFullAccess));
  const unlock = (
    <>
      <Button label={t('course.unlock')} icon={LockOpen} onPress={() => router.navigate('/paywall')} />
      <Text variant="small" centered>
        {t('course.unlockNote')}
      </Text>
    </>
  );
  return (
    <Page
      exit="back"
      hero={<Stage cast={[{ figureId: coverOf(course), motion: 'ambient' }]} style={styles.hero} />}
      footer={isPlayable ? <StartButtons course={course} /> : unlock}
    >
      <View style={styles.words}>
        <Text variant="eyebrow" color={course.isFree ? 'accent' : course.category}>
          {course.isFree ? t('course.free') : t(`categories.${course.category}`)}
        </Text>
        <Text variant="display" role="heading">
          {t(`courses.${course.id}.title`)}
        </Text>
      </View>
      <CourseChips course={course} />
      <View style={styles.words}>
        <Text color="text">{t(`courses.${course.id}.description`)}</Text>
        <Text>{t(`courses.${course.id}.intensity`)}</Text>
      </View>
      <MoveList course={course} />
    </Page>
  );
}

const styles = StyleSheet.create({
  hero: { height: 204 },
  words: { gap: SPACE.xs, paddingHorizontal: SPACE.xs },
});
