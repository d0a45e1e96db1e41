import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Inline';
import { LiveText } from '@/components/ui/LiveText';
import { Row } from '@/components/ui/Row';
import { WEEKLY_GOAL_RANGE } from '@/domain/settings';
import { usePhoneDispatch, usePhoneSelector } from '@/store/hooks';
import { settingsChanged } from '@/store/slices';
import { RADIUS } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

export function GoalRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = usePhoneDispatch();
  const backgroundColor = usePalette().inset;
  const days = usePhoneSelector((state) => state.settings.weeklyGoalDays);
  const setDays = (weeklyGoalDays: number): void => void dispatch(settingsChanged({ weeklyGoalDays }));
  return (
    <Row
      icon={Target}
      title={t('settings.goal')}
      control={
        <Inline gap={0} style={{ backgroundColor, borderRadius: RADIUS.md }}>
          <IconButton
            icon={Minus}
            label={t('settings.fewerDays')}
            disabled={days <= WEEKLY_GOAL_RANGE.min}
            onPress={() => setDays(days - 1)}
          />
          <LiveText weight="SemiBold" color="text">
            {t('common.days', { count: days })}
          </LiveText>
          <IconButton
            icon={Plus}
            label={t('settings.moreDays')}
            disabled={days >= WEEKLY_GOAL_RANGE.max}
            onPress={() => setDays(days + 1)}
          />
        </Inline>
      }
    />
  );
}
