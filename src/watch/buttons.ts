import type { TapKind } from '@/domain/workout/state';
import type { WatchText } from '@/localization/watchText';

import type { WatchAction, WatchButton } from './watchView';

export function buttonFor(
  { words }: WatchText,
  action: WatchAction,
  pendingTap: TapKind | null = null,
): WatchButton {
  const busy = action === (pendingTap === 'continue' ? 'resume' : pendingTap);
  return { action, label: words.actions[action], busy };
}
