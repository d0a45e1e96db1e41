import { createBirpc } from 'birpc';

import type { Device } from '@/domain/device';

import { channelTo } from './channel';
import type { AppCalls, PageCalls, Preparation } from './protocol';
import type { Surroundings } from './surroundings';

const APPS = {
  phone: { title: 'Phone', portsOn: 1, path: '/' },
  watch: { title: 'Watch', portsOn: 2, path: '/watch.html' },
};

export type Frames = {
  /** Stops the app with no last word, if it is running, and launches it at its first screen. */
  launch: (device: Device, preparation?: Preparation) => void;
  tell: (say: (app: AppCalls) => void) => void;
};

export function createFrames(surroundings: Surroundings): Frames {
  const apps = new Map<Device, AppCalls>();

  function launch(device: Device, preparation: Preparation = null): void {
    const { title, portsOn, path } = APPS[device];
    const origin = `${location.protocol}//${location.hostname}:${Number(location.port) + portsOn}`;
    const frame = Object.assign(document.createElement('iframe'), { title, src: origin + path });
    frame.allow = 'autoplay; screen-wake-lock';
    surroundings.link.disconnect(device);
    document.getElementById(device)?.replaceChildren(frame);
    if (!frame.contentWindow) throw new Error(`The page has no place for the ${device}`);

    const calls = surroundings.serve(device, () => app, preparation);
    const app: AppCalls = createBirpc<AppCalls, PageCalls>(calls, channelTo(frame.contentWindow, '*'));
    apps.set(device, app);
  }

  return { launch, tell: (say) => apps.forEach((app) => say(app)) };
}
