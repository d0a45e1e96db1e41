import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Heart from 'lucide-react-native/icons/heart';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Inline';
import { Text } from '@/components/ui/Text';
import type { Session } from '@/domain/workout/view';
import { DASH, minutesAndSeconds } from '@/localization/figures';
import { SPACE } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';
import { themedStyles } from '@/theme/usePalette';

type CellProps = {
  icon: LucideIcon;
  color?: ColorName;
  label: string;
  value: string | number;
  unit: string;
  testID?: string;
};

function Cell({ icon, color, label, value, unit, testID }: CellProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.cell}>
      <Inline gap={6}>
        <Icon icon={icon} size={14} color={color} />
        <Text variant="small" style={styles.label}>
          {label}
        </Text>
      </Inline>
      <Inline wraps gap={SPACE.xs} style={styles.value}>
        <Text variant="title" digits testID={testID}>
          {value}
        </Text>
        <Text weight="SemiBold">{unit}</Text>
      </Inline>
    </View>
  );
}

export function Totals({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const usedWatch = session.device === 'watch' || session.bpm !== null;
  return (
    <ListCard inset={0}>
      <View style={styles.pair}>
        <Cell
          icon={Clock}
          label={t('summary.duration')}
          value={minutesAndSeconds(session.activeSec)}
          unit={t('summary.minutesUnit')}
          testID="summary-duration"
        />
        <Cell
          icon={CircleCheck}
          label={t('summary.moves')}
          value={session.movesDone}
          unit={t('summary.movesOf', { total: session.moves })}
        />
      </View>
      <View style={styles.pair}>
        <Cell
          icon={Zap}
          label={t(session.measured ? 'summary.calories' : 'summary.caloriesEstimate')}
          value={Math.round(session.kcal)}
          unit={t('common.kcal')}
        />
        {usedWatch && (
          <Cell
            icon={Heart}
            color="heart"
            label={t('summary.heartRate')}
            value={session.bpm ?? DASH}
            unit={t('common.bpm')}
          />
        )}
      </View>
    </ListCard>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    pair: { backgroundColor: palette.hairline, flexDirection: 'row', gap: 1 },
    cell: {
      backgroundColor: palette.card,
      flex: 1,
      gap: 2,
      justifyContent: 'space-between',
      paddingLeft: SPACE.lg,
      paddingRight: SPACE.xs,
      paddingVertical: SPACE.md,
    },
    label: { flex: 1 },
    value: { alignItems: 'baseline' },
  }),
);
