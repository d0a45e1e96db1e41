import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Step } from '@/domain/course';
import { useLanguage } from '@/localization/useLanguage';
import { SPACE } from '@/theme/metrics';

import { MAX_TEXT_SCALE, usePlayerScale } from '../usePlayerScale';

/** As many characters as fit a line at full size. */
const SHORT_NAME = { en: 14, ja: 7, zh: 7 };

/** The move of this step: the one being done, or in a rest the one to come. */
export function MoveName({ step }: { step: Step }): ReactElement {
  const { t } = useTranslation();
  const name = t(`moves.${step.moveId}.name`);
  const isShort = name.length <= SHORT_NAME[useLanguage()];
  const isWork = step.kind === 'work';
  const size = Math.max(20, Math.round((isShort ? 44 : 30) * (isWork ? 1 : 0.88) * usePlayerScale()));
  return (
    <View style={styles.heading}>
      <Text
        testID={isWork ? 'move-name' : 'next-move'}
        variant="display"
        size={size}
        role="heading"
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        centered
      >
        {name}
      </Text>
      {step.side && (
        <Text
          variant="label"
          color={isWork ? 'accent' : 'rest'}
          centered
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {t(`player.${step.side}`)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: SPACE.lg } });
