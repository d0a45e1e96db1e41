import { expect, it, vi } from 'vitest';

import { loadOver } from '../../../dev/doubles/loadOver';
import { NativeEvents } from '../../../dev/doubles/nativeEvents';

it('Android reports each loss of the earbuds', async () => {
  const events = new NativeEvents();
  let isWatching = false;
  const earbuds = { addListener: events.addListener, watch: () => (isWatching = true) };
  const unplug = async () => isWatching && events.emit('onLost', {});
  const { onEarbudsLost } = await loadOver(
    { '@/modules/earbuds/earbuds': { earbuds } },
    () => import('./earbuds.android'),
  );
  const listener = vi.fn();
  onEarbudsLost(listener);
  await unplug();
  await unplug();
  expect(listener.mock.calls).toEqual([[], []]);
});
