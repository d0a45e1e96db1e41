import Clock from 'lucide-react-native/icons/clock';
import Feather from 'lucide-react-native/icons/feather';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Gauge from 'lucide-react-native/icons/gauge';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { Inline } from '@/components/ui/Inline';
import type { CourseEntry } from '@/data/courses';

const LEVELS = {
  1: { icon: Feather, name: 'gentle' },
  2: { icon: Gauge, name: 'moderate' },
  3: { icon: Flame, name: 'challenging' },
} as const;

export function CourseChips({ course }: { course: CourseEntry }): ReactElement {
  const { t } = useTranslation();
  const level = LEVELS[course.level];
  return (
    <Inline wraps>
      <Chip icon={Clock} label={t('common.minutes', { count: course.durationSec / 60 })} />
      <Chip icon={level.icon} label={t(`levels.${level.name}`)} />
      {course.noJumping && <Chip icon={Footprints} label={t('course.noJumping')} />}
      {course.standingOnly && <Chip icon={PersonStanding} label={t('course.standingOnly')} />}
    </Inline>
  );
}
