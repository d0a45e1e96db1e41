import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Product } from '@/services/billing/billing';
import { RADIUS, SPACE } from '@/theme/metrics';
import { themedStyles } from '@/theme/usePalette';

type Props = { product: Product; isChosen: boolean; onChoose: () => void };

export function PlanOption({ product: { id, price }, isChosen, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.option, isChosen && styles.chosen]}>
      <Row
        role="radio"
        aria-checked={isChosen}
        onPress={onChoose}
        picture={
          <View style={[styles.radio, isChosen && styles.checked]}>
            {isChosen && <Icon icon={Check} size={16} color="onAccent" />}
          </View>
        }
        title={t(`paywall.${id}.name`)}
        subtitle={t(`paywall.${id}.renewal`)}
        control={
          <View style={styles.price}>
            <Text variant="heading" weight="ExtraBold" digits>
              {price}
            </Text>
            <Text size={14}>{t(`paywall.${id}.per`)}</Text>
          </View>
        }
      />
    </View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    option: {
      backgroundColor: palette.card,
      borderColor: palette.hairline,
      borderRadius: RADIUS.lg,
      borderWidth: 1,
      padding: 1,
    },
    chosen: { borderColor: palette.accent, borderWidth: 2, padding: 0 },
    radio: {
      alignItems: 'center',
      borderColor: palette.outline,
      borderRadius: RADIUS.round,
      borderWidth: 2,
      height: 24,
      justifyContent: 'center',
      marginLeft: SPACE.sm,
      width: 24,
    },
    checked: { backgroundColor: palette.accent, borderColor: palette.accent },
    price: { alignItems: 'flex-end' },
  }),
);
