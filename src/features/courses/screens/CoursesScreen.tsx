import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';
import { BelowStatusBar, TabHeader, useTabContentStyle } from '@/components/ui/TabScreen';
import { COURSES } from '@/data/courses';

import { type CatalogueItem, catalogueOf } from '../catalogue';
import { CourseRow } from '../components/CourseRow';
import { FreeCourseCard } from '../components/FreeCourseCard';

const CATALOGUE = catalogueOf(COURSES);
const MINUTES = COURSES.map((course) => course.durationSec / 60);
/** Left alone, the list lays itself out again for every two rows. */
const FIRST_SCREENFUL = { initialDrawBatchSize: 12 };

export function CoursesScreen(): ReactElement {
  const { t } = useTranslation();
  const range = t('catalogue.range', { shortest: Math.min(...MINUTES), longest: Math.max(...MINUTES) });

  function renderItem({ item }: { item: CatalogueItem }): ReactElement {
    if (item.type === 'free') return <FreeCourseCard course={item.course} />;
    if (item.type === 'category') return <Section title={t(`categories.${item.key}`)} color={item.key} />;
    return <CourseRow course={item.course} isFirst={item.isFirst} isLast={item.isLast} />;
  }

  return (
    <BelowStatusBar>
      <FlashList
        data={CATALOGUE}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        overrideProps={FIRST_SCREENFUL}
        ListHeaderComponent={<TabHeader title={t('tabs.courses')} aside={range} />}
        contentContainerStyle={useTabContentStyle()}
      />
    </BelowStatusBar>
  );
}
