import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { usePhoneDispatch, usePhoneSelector } from '@/store/hooks';
import { settingsChanged } from '@/store/slices';
import { RADIUS } from '@/theme/metrics';
import { themedStyles } from '@/theme/usePalette';

type Props = {
  setting: 'musicOn' | 'vibrationOn' | 'shareUsage';
  icon: LucideIcon;
  title: string;
  subtitle?: string;
};

/** The whole row is the switch. */
export function SwitchRow({ setting, ...row }: Props): ReactElement {
  const dispatch = usePhoneDispatch();
  const styles = useStyles();
  const isOn = usePhoneSelector((state) => state.settings[setting]);
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={isOn}
      onPress={() => dispatch(settingsChanged({ [setting]: !isOn }))}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={[styles.thumb, isOn && styles.thumbOn]} />
        </View>
      }
    />
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    track: { backgroundColor: palette.outline, borderRadius: RADIUS.round, padding: 3, width: 52 },
    trackOn: { alignItems: 'flex-end', backgroundColor: palette.accent },
    thumb: { backgroundColor: palette.thumb, borderRadius: RADIUS.round, height: 25, width: 25 },
    thumbOn: { backgroundColor: palette.onAccent },
  }),
);
