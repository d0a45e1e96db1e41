import type { ReactElement } from 'react';

import type { ScreenOf } from '@/watch/watchView';

import { Column } from '../components/Column';
import { Pill } from '../components/Pill';
import { useFace } from '../face';

export function EndScreen({ back, choices }: ScreenOf<'end'>): ReactElement {
  const { isRound } = useFace();
  return (
    <Column top={8} bottom={14}>
      <Pill button={back} width={56} height={28} />
      {choices.map((button, index) => {
        const isDiscard = button.action === 'discard';
        const ground = index === 0 ? 'accent' : 'inset';
        return (
          <Pill
            key={button.action}
            button={button}
            ground={isDiscard ? 'dangerTint' : ground}
            width={isDiscard && isRound ? 108 : 152}
            height={42}
          />
        );
      })}
    </Column>
  );
}
