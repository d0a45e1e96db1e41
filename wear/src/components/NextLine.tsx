import type { ReactElement } from 'react';

import type { WatchGlance } from '@/watch/watchView';

import { sizeToFit } from '../fit';

import { Words } from './Words';

export function NextLine({ nextLabel, next }: WatchGlance): ReactElement {
  const size = sizeToFit(`${nextLabel} ${next}`, 150, 14);
  return (
    <Words size={size} color="accent">
      {nextLabel}{' '}
      <Words testID="next-move" size={size}>
        {next}
      </Words>
    </Words>
  );
}
