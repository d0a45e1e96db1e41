import { router } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import LockOpen from 'lucide-react-native/icons/lock-open';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { showMessage } from 'react-native-flash-message';

import { ListCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { openSubscriptions, restorePurchases, type StoreOutcome } from '@/store/access';
import { usePhoneDispatch, usePhoneSelector } from '@/store/hooks';
import { selectPlan } from '@/store/selectors';
import { usePalette } from '@/theme/usePalette';

export function Purchases(): ReactElement {
  const { t } = useTranslation();
  const dispatch = usePhoneDispatch();
  const palette = usePalette();
  const plan = usePhoneSelector(selectPlan);
  const [isRestoring, setIsRestoring] = useState(false);

  function tell(outcome: StoreOutcome): void {
    setIsRestoring(false);
    if (outcome !== 'cancelled') showMessage({ message: t(`paywall.outcomes.${outcome}`) });
  }

  function restore(): void {
    if (!isRestoring) void dispatch(restorePurchases(tell));
    setIsRestoring(true);
  }

  function manage(): void {
    dispatch(openSubscriptions()).catch(() => showMessage({ message: t('paywall.outcomes.failed') }));
  }

  return (
    <ListCard>
      <Row
        icon={LockOpen}
        title={t('settings.fullAccess')}
        subtitle={t(plan ? `paywall.${plan}.name` : 'settings.noAccess')}
        leadsOn={plan !== 'lifetime'}
        onPress={plan === 'lifetime' ? undefined : () => router.navigate('/paywall')}
      />
      {plan && <Row icon={CreditCard} title={t('paywall.manage')} leadsOn onPress={manage} />}
      <Row
        icon={RotateCcw}
        title={t('paywall.restore')}
        trailing={isRestoring && <ActivityIndicator aria-hidden color={palette.accent} />}
        onPress={restore}
      />
    </ListCard>
  );
}
