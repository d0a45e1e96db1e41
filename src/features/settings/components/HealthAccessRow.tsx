import { useFocusEffect } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showMessage } from 'react-native-flash-message';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { grantHealthAccess, refreshHealthAccess } from '@/store/health';
import { usePhoneDispatch, usePhoneSelector } from '@/store/hooks';

export function HealthAccessRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = usePhoneDispatch();
  const access = usePhoneSelector((state) => state.workouts.healthAccess) ?? 'notAsked';

  useFocusEffect(useCallback(() => dispatch(refreshHealthAccess()), [dispatch]));

  function grant(): void {
    dispatch(grantHealthAccess()).catch(() => showMessage({ message: t('settings.grantByHand') }));
  }

  return (
    <Row
      icon={HeartPulse}
      title={t('settings.health')}
      subtitle={t(`settings.${access}`)}
      control={
        (access === 'notAsked' || access === 'denied') && (
          <Button label={t('settings.grant')} tone="soft" labelSize={15} onPress={grant} />
        )
      }
      trailing={access === 'granted' && <Icon icon={Check} color="accent" />}
    />
  );
}
