import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { Side } from '@/domain/course';
import type { FigureId } from '@/figure/figureId';

type Props = {
  figureId: FigureId;
  side?: Side;
  playing: boolean;
  scheme: 'light' | 'dark';
  matColor: string;
  style?: StyleProp<ViewStyle>;
};

export function Figure({ style }: Props): ReactElement {
  return <View aria-hidden style={style} />;
}
