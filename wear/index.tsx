import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';

import { createDeviceClock } from '@/services/clock/deviceClock';
import { vibrateWear } from '@/services/haptics/wearHaptics';
import { absentHealth } from '@/services/health/absentHealth';
import { createDeviceTransport } from '@/services/link/deviceTransport';
import { deviceLocale } from '@/services/locale/deviceLocale';
import { createWearSensors, onWearPulse } from '@/services/sensors/wearSensors';
import { startWatchCore } from '@/watch/watchCore';

import { WatchApp } from './src/WatchApp';

const clock = createDeviceClock();
onWearPulse(clock.pulse);

// Outside React, since a swipe to the right closes the activity and the workout must go on.
const core = startWatchCore({
  storage: AsyncStorage,
  clock,
  transport: createDeviceTransport(),
  health: absentHealth,
  sensors: createWearSensors(),
  vibrate: vibrateWear,
  locale: deviceLocale,
  newId: randomUUID,
});

registerRootComponent(() => <WatchApp core={core} />);
