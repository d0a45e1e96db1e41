import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Inline';
import { Text } from '@/components/ui/Text';
import { usePhoneSelector } from '@/store/hooks';
import { selectDaysThisWeek, selectStreak } from '@/store/selectors';
import { RADIUS, SPACE } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

const SIZE = 84;
const STROKE = 8;
const GAP = 5 + STROKE;
const CIRCUMFERENCE = Math.PI * (SIZE - STROKE);

/** An arc for each day of the goal. */
function GoalRing({ done, goal }: { done: number; goal: number }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const share = CIRCUMFERENCE / goal;
  return (
    <View accessible role="img" aria-label={t('history.goalProgress', { done, goal })}>
      <Svg width={SIZE} height={SIZE} style={styles.fromTop}>
        {Array.from({ length: goal }, (_, index) => (
          <Circle
            key={index}
            cx={SIZE / 2}
            cy={SIZE / 2}
            r={(SIZE - STROKE) / 2}
            fill="none"
            stroke={index < done ? palette.accent : palette.track}
            strokeWidth={STROKE}
            strokeLinecap="round"
            strokeDasharray={[share - GAP, CIRCUMFERENCE]}
            strokeDashoffset={-(index * share + GAP / 2)}
          />
        ))}
      </Svg>
      <View style={styles.tally}>
        <Text variant="title" size={24} digits maxFontSizeMultiplier={1.1}>
          {done}
          <Text weight="SemiBold" digits maxFontSizeMultiplier={1.1}>
            /{goal}
          </Text>
        </Text>
      </View>
    </View>
  );
}

export function GoalCard(): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = usePalette().hero;
  const streak = usePhoneSelector(selectStreak);
  const done = usePhoneSelector(selectDaysThisWeek);
  const goal = usePhoneSelector((state) => state.settings.weeklyGoalDays);
  return (
    <Inline gap={SPACE.lg} style={[styles.card, { backgroundColor }]}>
      <GoalRing done={done} goal={goal} />
      <View style={styles.words}>
        <Text variant="eyebrow" color="accent">
          {t('history.goal')}
        </Text>
        <Text variant="title" size={21} maxFontSizeMultiplier={1.5}>
          {done >= goal ? t('history.reached') : t('history.toGo', { count: goal - done })}
        </Text>
        {streak > 0 && (
          <Inline gap={SPACE.xs}>
            <Icon icon={Flame} size={14} color="accent" filled />
            <Text style={styles.words}>
              <Trans i18nKey="progress.streak" count={streak} components={{ n: <Text /> }} />
            </Text>
          </Inline>
        )}
      </View>
    </Inline>
  );
}

const styles = StyleSheet.create({
  card: { borderCurve: 'continuous', borderRadius: RADIUS.lg, padding: SPACE.lg },
  fromTop: { transform: [{ rotate: '-90deg' }] },
  tally: { alignItems: 'center', inset: 0, justifyContent: 'center', position: 'absolute' },
  words: { flex: 1, gap: 2 },
});
