import { router, useIsFocused } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { showMessage } from 'react-native-flash-message';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Inline';
import { leavePage, Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { Stage } from '@/components/workout/Stage';
import type { ProductId } from '@/domain/access';
import { purchase, restorePurchases, type StoreOutcome } from '@/store/access';
import { usePhoneDispatch, usePhoneSelector } from '@/store/hooks';
import { selectPlan } from '@/store/selectors';
import { count } from '@/store/usage';
import { SPACE } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { Benefits } from '../components/Benefits';
import { Plans } from '../components/Plans';
import { useProducts } from '../useProducts';

const CAST = (['squat', 'jumping_jack', 'reverse_lunge'] as const).map((figureId) => ({
  figureId,
  motion: 'still' as const,
}));

export function PaywallScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = usePhoneDispatch();
  const palette = usePalette();
  const isFocused = useIsFocused();
  const { products, retry } = useProducts();
  const plan = usePhoneSelector(selectPlan);
  const [planAtOpening] = useState(plan);
  const [status, setStatus] = useState<StoreOutcome | 'buying' | 'restoring' | null>(null);
  // Going by the plan, and not by the button, also catches an approval or a slow store's late answer.
  const isUnlocked = plan !== null && plan !== planAtOpening;
  const isDone = isUnlocked || status === 'cancelled';

  useEffect(() => dispatch(count('paywall_shown')), [dispatch]);
  useEffect(() => {
    if (isUnlocked) showMessage({ message: t('paywall.outcomes.purchased') });
  }, [isUnlocked, t]);
  useEffect(() => {
    if (isDone && isFocused) leavePage();
  }, [isDone, isFocused]);

  function buy(productId: ProductId): void {
    setStatus('buying');
    void dispatch(purchase(productId, setStatus));
  }

  function restore(): void {
    setStatus('restoring');
    void dispatch(restorePurchases(setStatus));
  }

  const isQuiet = status === null || status === 'buying' || status === 'restoring' || status === 'cancelled';
  const notice = !isQuiet && <Banner icon={Info} text={t(`paywall.outcomes.${status}`)} />;
  return (
    <Page exit="close" hero={<Stage cast={CAST} style={styles.hero} />}>
      <Benefits />
      {products === 'loading' && (
        <View style={styles.loading}>
          <ActivityIndicator aria-hidden color={palette.accent} />
          <Text centered>{t('paywall.loading')}</Text>
        </View>
      )}
      {products === 'failed' && (
        <>
          <Banner icon={Info} text={t('paywall.noPrices')} />
          <Button label={t('common.tryAgain')} onPress={retry} />
        </>
      )}
      {Array.isArray(products) ? (
        <Plans
          products={products}
          isSubscribed={planAtOpening !== null}
          isBuying={status === 'buying'}
          notice={notice}
          onBuy={buy}
        />
      ) : (
        notice
      )}
      <Inline wraps gap={0} style={styles.links}>
        <Button
          label={t('paywall.restore')}
          tone="plain"
          labelSize={14}
          busy={status === 'restoring'}
          onPress={restore}
        />
        <Button
          label={t('pages.terms.title')}
          tone="plain"
          labelSize={14}
          onPress={() => router.navigate('/terms')}
        />
        <Button
          label={t('pages.privacy.title')}
          tone="plain"
          labelSize={14}
          onPress={() => router.navigate('/privacy')}
        />
      </Inline>
    </Page>
  );
}

const styles = StyleSheet.create({
  hero: { height: 184 },
  loading: { gap: SPACE.md, justifyContent: 'center', minHeight: 200 },
  links: { justifyContent: 'center' },
});
