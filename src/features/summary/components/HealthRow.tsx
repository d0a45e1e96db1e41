import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import type { Session } from '@/domain/workout/view';
import { askHealthOnce } from '@/store/health';
import { usePhoneDispatch } from '@/store/hooks';

export function HealthRow({ session: { health, healthError } }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const dispatch = usePhoneDispatch();
  if (health === 'written') {
    return (
      <Row icon={HeartPulse} title={t('summary.saved')} trailing={<Icon icon={Check} color="accent" />} />
    );
  }
  if (!healthError) return <Row icon={HeartPulse} title={t('summary.saving')} />;

  const settings = (
    <Button label={t('tabs.settings')} tone="soft" onPress={() => router.dismissTo('/settings')} />
  );
  const retry = <Button label={t('common.tryAgain')} tone="soft" onPress={() => dispatch(askHealthOnce())} />;
  const remedies = { denied: settings, notAsked: settings, failed: retry, unavailable: null, empty: null };
  return (
    <Row
      icon={HeartPulse}
      title={t('summary.notSaved')}
      subtitle={t(`summary.${healthError}`)}
      control={remedies[healthError]}
    />
  );
}
