import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Thumbnail, THUMBNAIL_INSET, tintOf } from '@/components/workout/Thumbnail';
import type { CourseEntry } from '@/data/courses';
import type { MoveId } from '@/domain/moveId';
import { opensMove } from '@/domain/steps';

import { MoveSheet } from './MoveSheet';

export function MoveList({ course }: { course: CourseEntry }): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState<MoveId | null>(null);
  return (
    <Section title={t('common.moves', { count: course.moveIds.length })} aside={t('course.rests')}>
      <ListCard inset={THUMBNAIL_INSET}>
        {course.steps.filter(opensMove).map(({ moveId, seconds, side }, index) => (
          <Row
            key={index}
            picture={<Thumbnail figureId={moveId} ground={tintOf(course)} height={52} />}
            title={t(`moves.${moveId}.name`)}
            control={
              <Text size={14}>{t(side ? 'course.eachSide' : 'common.seconds', { count: seconds })}</Text>
            }
            onPress={() => setShown(moveId)}
          />
        ))}
      </ListCard>
      {shown && <MoveSheet moveId={shown} onShow={setShown} />}
    </Section>
  );
}
