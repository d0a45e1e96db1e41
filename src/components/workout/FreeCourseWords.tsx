import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CourseEntry } from '@/data/courses';
import { courseFacts } from '@/localization/courseFacts';

import { Text } from '../ui/Text';

export function FreeCourseWords({ course }: { course: CourseEntry }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="eyebrow" color="accent">
        {t('catalogue.free')}
      </Text>
      <Text variant="heading">{t(`courses.${course.id}.title`)}</Text>
      <Text size={14}>{courseFacts(t, course)}</Text>
    </>
  );
}
