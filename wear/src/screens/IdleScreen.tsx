import Lock from 'lucide-react-native/icons/lock';
import Pause from 'lucide-react-native/icons/pause';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DARK } from '@/theme/palette';
import type { ScreenOf } from '@/watch/watchView';

import { Column } from '../components/Column';
import { Pill } from '../components/Pill';
import { isWide, Sprite } from '../components/Sprite';
import { Words } from '../components/Words';
import { sizeToFit } from '../fit';

export function IdleScreen({
  prompt,
  figure,
  title,
  detail,
  button,
  lockedNote,
}: ScreenOf<'idle'>): ReactElement {
  const Icon = button?.action === 'resume' ? Pause : Smartphone;
  return (
    <Column top={14} bottom={16}>
      <View style={styles.note}>
        <Icon size={16} color={DARK.accent} />
        <Words role="heading" size={14}>
          {prompt}
        </Words>
      </View>
      <View style={styles.course}>
        <View style={styles.figure}>
          <Sprite {...figure} height={isWide(figure) ? 22 : 32} />
        </View>
        <View style={styles.words}>
          <Words size={sizeToFit(title, 120, 14)} style={styles.left}>
            {title}
          </Words>
          <Words size={12} weight="Regular" color="secondaryText" style={styles.left}>
            {detail}
          </Words>
        </View>
      </View>
      {button ? (
        <Pill button={button} ground="accent" width={100} />
      ) : (
        <View style={[styles.note, styles.locked]}>
          <Lock size={14} color={DARK.secondaryText} />
          <Words size={12} color="secondaryText">
            {lockedNote}
          </Words>
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: 'center', gap: 3, width: 124 },
  locked: { minHeight: 44, width: 110 },
  course: {
    alignItems: 'center',
    backgroundColor: DARK.hero,
    borderRadius: 22,
    flexDirection: 'row',
    gap: 2,
    minHeight: 46,
    padding: 4,
    width: 170,
  },
  figure: { alignItems: 'center', width: 42 },
  words: { flex: 1, gap: 1 },
  left: { textAlign: 'left' },
});
