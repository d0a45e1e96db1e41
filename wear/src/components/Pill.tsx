import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useContext } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { PRESSED, RADIUS, SIZE } from '@/theme/metrics';
import { type ColorName, DARK } from '@/theme/palette';
import type { WatchAction, WatchButton } from '@/watch/watchView';

import { ActContext, DeafToContext } from '../face';
import { sizeToFit } from '../fit';

import { Words } from './Words';

const ICONS: Partial<Record<WatchAction, LucideIcon>> = {
  start: Play,
  resume: Play,
  pause: Pause,
  skip: SkipForward,
  end: X,
  back: ChevronLeft,
};

const INKS = {
  accent: 'onAccent',
  rest: 'onRest',
  inset: 'text',
  soft: 'accent',
  dangerTint: 'danger',
} satisfies Partial<Record<ColorName, ColorName>>;

type Props = {
  button: WatchButton;
  ground?: keyof typeof INKS;
  /** As drawn. The target is never under 44 either way; with no room for its label a pill shows only its icon. */
  width: number;
  height?: number;
};

export function Pill({
  button: { action, label, busy },
  ground = 'inset',
  width,
  height = SIZE.target,
}: Props): ReactElement {
  const act = useContext(ActContext);
  const deafTo = useContext(DeafToContext);
  const Icon = ICONS[action];
  const ink = INKS[ground];
  const hasLabel = width > 70;
  const reach = Math.max(0, (SIZE.target - height) / 2);
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={deafTo.includes(action)}
      onPress={() => act(action)}
      style={({ pressed }) => [
        styles.target,
        { marginVertical: -reach, paddingVertical: reach },
        pressed && PRESSED,
      ]}
    >
      <View aria-hidden style={[styles.pill, { backgroundColor: DARK[ground], width, height }]}>
        {busy ? (
          <ActivityIndicator size={14} color={DARK[ink]} />
        ) : (
          Icon && (
            <Icon
              size={hasLabel ? 13 : 18}
              color={DARK[ink]}
              fill={action === 'back' ? 'none' : DARK[ink]}
              strokeWidth={2.5}
            />
          )
        )}
        {hasLabel && (
          <Words size={sizeToFit(label, width - (Icon ? 26 : 12), height < 30 ? 12 : 16)} color={ink}>
            {label}
          </Words>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', minWidth: SIZE.target, zIndex: 1 },
  pill: {
    alignItems: 'center',
    borderRadius: RADIUS.round,
    flexDirection: 'row',
    gap: 4,
    justifyContent: 'center',
  },
});
