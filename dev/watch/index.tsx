import { registerRootComponent } from 'expo';

import type { Vibration } from '@/domain/device';
import { startWatchCore } from '@/watch/watchCore';

import { WatchApp } from '../../wear/src/WatchApp';
import { connectToPage } from '../frame/connect';
import { declareFonts } from '../frame/fonts';
import { createSensorsStandIn } from '../standIns/sensors';

const SHAKES: Record<Vibration, number> = { rest: 1, switch: 2, work: 3, finish: 5 };

/** A browser has no wrist, so the face trembles instead. */
function shake(vibration: Vibration): void {
  document.body.animate(
    { translate: ['0', '1px', '-1px', '0'] },
    { duration: 70, iterations: SHAKES[vibration] },
  );
}

declareFonts();

void connectToPage('watch').then(({ services }) => {
  const core = startWatchCore({ ...services, sensors: createSensorsStandIn(services.clock), vibrate: shake });
  registerRootComponent(() => <WatchApp core={core} />);
});
