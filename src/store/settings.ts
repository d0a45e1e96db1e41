import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { openSettingsFile } from '@/storage/smallFiles';

import { settingsChanged, settingsLoaded } from './slices';
import { count } from './usage';
import type { Thunk, Wiring } from './wiring';

function joined(records: readonly Partial<Settings>[]): Partial<Settings> {
  return Object.assign({}, ...records);
}

export async function keepSettings({ runtime, dispatch, listen }: Wiring): Promise<void> {
  const file = openSettingsFile(runtime.shelf);
  // Only what was changed is written, so defaults never replace settings that could not be read.
  let changes: Partial<Settings> = {};
  const write = (): Promise<void> =>
    file.update((stored) =>
      Object.entries(joined([...stored, changes])).map(([key, value]) => ({ [key]: value })),
    );

  listen({
    actionCreator: settingsChanged,
    effect({ payload }) {
      changes = { ...changes, ...payload };
      void runtime.save(write);
    },
  });

  const stored = await file.read().then(joined, (): Partial<Settings> => {
    runtime.reportTrouble('readFailed');
    return { shareUsage: false };
  });
  // The choice is stored with the notice. If it is missing after that it was lost, and may have been a no.
  dispatch(settingsLoaded({ ...DEFAULT_SETTINGS, shareUsage: !stored.acceptedNoticeAt, ...stored }));
}

export function acceptNotice(): Thunk {
  return (dispatch, getState, { services }) => {
    const { shareUsage } = getState().settings;
    dispatch(settingsChanged({ shareUsage, acceptedNoticeAt: services.clock.wallMs() }));
    dispatch(count('app_opened'));
  };
}
