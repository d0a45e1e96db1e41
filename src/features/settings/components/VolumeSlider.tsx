import Slider from '@react-native-community/slider';
import Volume1 from 'lucide-react-native/icons/volume-1';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Inline';
import { usePhoneDispatch, usePhoneSelector } from '@/store/hooks';
import { settingsChanged } from '@/store/slices';
import { SIZE, SPACE } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

const STEP = 5;
const KEY_STEPS: Partial<Record<string, number>> = {
  ArrowLeft: -STEP,
  ArrowDown: -STEP,
  ArrowRight: STEP,
  ArrowUp: STEP,
};

export function VolumeSlider(): ReactElement {
  const { t } = useTranslation();
  const dispatch = usePhoneDispatch();
  const palette = usePalette();
  const percent = usePhoneSelector((state) => Math.round(state.settings.musicVolume * 100));

  function setPercent(wanted: number): void {
    if (wanted !== percent)
      dispatch(settingsChanged({ musicVolume: Math.min(100, Math.max(0, wanted)) / 100 }));
  }

  // In a browser the slider has no keys and announces no value of its own.
  const keyboard = Platform.OS === 'web' && {
    tabIndex: 0 as const,
    'aria-valuenow': percent,
    onKeyDown: ({ key }: { key: string }) => setPercent(percent + (KEY_STEPS[key] ?? 0)),
  };
  return (
    <Inline gap={0} style={styles.row}>
      <IconButton
        icon={Volume1}
        label={t('settings.quieter')}
        color="secondaryText"
        onPress={() => setPercent(percent - 2 * STEP)}
      />
      <Slider
        {...keyboard}
        accessibilityLabel={t('settings.volume')}
        value={percent}
        minimumValue={0}
        maximumValue={100}
        step={STEP}
        onValueChange={setPercent}
        minimumTrackTintColor={palette.accent}
        maximumTrackTintColor={palette.track}
        thumbTintColor={palette.accent}
        style={styles.slider}
      />
      <IconButton
        icon={Volume2}
        label={t('settings.louder')}
        color="secondaryText"
        onPress={() => setPercent(percent + 2 * STEP)}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: -SPACE.xs, paddingBottom: SPACE.xs, paddingLeft: 36, paddingRight: SPACE.xs },
  slider: { flex: 1, height: SIZE.target },
});
