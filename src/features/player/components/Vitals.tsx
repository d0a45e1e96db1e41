import type { LucideIcon } from 'lucide-react-native';
import Heart from 'lucide-react-native/icons/heart';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { DASH } from '@/localization/figures';
import { SPACE } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';

type Props = { value: number | null; compact?: boolean };
type ReadingProps = Props & { icon: LucideIcon; color: ColorName; unit: string; testID?: string };

function Reading({ icon, color, value, unit, compact, testID }: ReadingProps): ReactElement {
  return (
    <View accessible style={[styles.reading, compact && styles.compact]}>
      <Icon icon={icon} size={compact ? 14 : 20} color={color} filled />
      <Text testID={testID} variant="title" size={compact ? 16 : 30} digits maxFontSizeMultiplier={1.2}>
        {value ?? DASH}
      </Text>
      <Text variant="small" maxFontSizeMultiplier={1.4}>
        {unit}
      </Text>
    </View>
  );
}

export function HeartRate(props: Props): ReactElement {
  const { t } = useTranslation();
  return <Reading icon={Heart} color="heart" unit={t('common.bpm')} testID="heart-rate" {...props} />;
}

export function Calories(props: Props): ReactElement {
  const { t } = useTranslation();
  return <Reading icon={Zap} color="secondaryText" unit={t('common.kcal')} {...props} />;
}

const styles = StyleSheet.create({
  reading: { alignItems: 'center' },
  compact: { flexDirection: 'row', gap: SPACE.xs },
});
