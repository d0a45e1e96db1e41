import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useDoubleTapGuard } from '@/components/ui/useDoubleTapGuard';
import type { ProductId } from '@/domain/access';
import type { Product } from '@/services/billing/billing';
import { SPACE } from '@/theme/metrics';

import { PlanOption } from './PlanOption';

type Props = {
  products: readonly Product[];
  isSubscribed: boolean;
  isBuying: boolean;
  /** What the store last said, shown by the button. */
  notice: ReactNode;
  onBuy: (productId: ProductId) => void;
};

export function Plans({ products, isSubscribed, isBuying, notice, onBuy }: Props): ReactElement | null {
  const { t } = useTranslation();
  const guard = useDoubleTapGuard();
  const [chosenId, setChosenId] = useState<ProductId>();
  // A second subscription would only be paid twice.
  const offered = products.filter(({ id }) => !isSubscribed || id === 'lifetime');
  const chosen = offered.find(({ id }) => id === chosenId) ?? offered[0];
  if (!chosen) return null;

  const lifetimeTerms = isSubscribed ? 'paywall.stillSubscribed' : 'paywall.once';
  return (
    <>
      <View role="radiogroup" aria-label={t('paywall.plans')} style={styles.plans}>
        {offered.map((product) => (
          <PlanOption
            key={product.id}
            product={product}
            isChosen={product === chosen}
            onChoose={() => setChosenId(product.id)}
          />
        ))}
      </View>
      <View>
        <Text size={14} weight="SemiBold" color="text" centered>
          {t('paywall.noTrial')}
        </Text>
        <Text variant="small" centered>
          {t(chosen.id === 'lifetime' ? lifetimeTerms : 'paywall.renews')}
        </Text>
      </View>
      {notice}
      <Button
        label={t(`paywall.${chosen.id}.buy`, { price: chosen.price })}
        busy={isBuying}
        onPress={() => onBuy(chosen.id)}
        style={guard}
      />
    </>
  );
}

const styles = StyleSheet.create({ plans: { gap: SPACE.sm } });
