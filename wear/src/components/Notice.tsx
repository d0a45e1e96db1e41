import { type ReactElement, useContext } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { DARK } from '@/theme/palette';
import type { WatchView } from '@/watch/watchView';

import { ActContext } from '../face';

import { Words } from './Words';

export function Notice({ text, dismiss }: NonNullable<WatchView['notice']>): ReactElement {
  const act = useContext(ActContext);
  return (
    <Pressable role="button" aria-live="polite" onPress={() => act(dismiss.action)} style={styles.notice}>
      <Words size={12}>{text}</Words>
      <Words size={12} color="accent">
        {dismiss.label}
      </Words>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  notice: {
    backgroundColor: DARK.inset,
    gap: 2,
    paddingBottom: 6,
    paddingHorizontal: 38,
    paddingTop: 24,
    position: 'absolute',
    width: '100%',
    zIndex: 2,
  },
});
