import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Inline';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { FreeCourseWords } from '@/components/workout/FreeCourseWords';
import { CourseCover } from '@/components/workout/Thumbnail';
import type { CourseEntry } from '@/data/courses';
import { courseFacts } from '@/localization/courseFacts';
import { RADIUS, SIZE, SPACE } from '@/theme/metrics';
import { themedStyles } from '@/theme/usePalette';

type Props = { course: CourseEntry };

/** The newcomer's one way in. The whole card is the button. */
export function FirstSuggestion({ course }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Section title={t('today.startHere')}>
      <Touchable testID="suggestion" onPress={() => router.navigate(`/course/${course.id}`)}>
        <Card>
          <Inline gap={SPACE.md}>
            <CourseCover course={course} width={96} height={88} />
            <View style={styles.words}>
              <FreeCourseWords course={course} />
              <Text size={14}>{t('today.gentle')}</Text>
            </View>
          </Inline>
          <Inline style={styles.call}>
            <Text variant="label" color="onAccent" style={styles.callWords}>
              {t('today.seeCourse')}
            </Text>
            <Icon icon={ArrowRight} size={18} color="onAccent" />
          </Inline>
        </Card>
      </Touchable>
    </Section>
  );
}

export function Suggestion({ course }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('today.suggested')}>
      <ListCard>
        <Row
          testID="suggestion"
          picture={<CourseCover course={course} />}
          title={t(`courses.${course.id}.title`)}
          subtitle={
            <Text size={14}>
              <Text size={14} color={course.category}>
                {t(`categories.${course.category}`)}
              </Text>
              {` · ${courseFacts(t, course)}`}
            </Text>
          }
          leadsOn
          onPress={() => router.navigate(`/course/${course.id}`)}
        />
      </ListCard>
    </Section>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    words: { flex: 1, gap: 2 },
    call: {
      backgroundColor: palette.accent,
      borderRadius: RADIUS.lg,
      justifyContent: 'center',
      minHeight: SIZE.button,
      padding: SPACE.sm,
    },
    callWords: { flexShrink: 1 },
  }),
);
