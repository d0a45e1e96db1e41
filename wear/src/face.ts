import { createContext, useContext } from 'react';

import type { WatchAction } from '@/watch/watchView';

/** The screens are laid out at these sizes and scaled to the watch. */
export const FACES = {
  round: { isRound: true, width: 192, height: 192 },
  rectangular: { isRound: false, width: 176, height: 215 },
};

export const FaceContext = createContext(FACES.round);
export const DeafToContext = createContext<WatchAction[]>([]);
export const ActContext = createContext<(action: WatchAction) => void>(() => undefined);

export function useFace(): typeof FACES.round {
  return useContext(FaceContext);
}
