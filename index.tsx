import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';

import { APP_VERSION } from '@/services/appVersion';
import { createDeviceAudio } from '@/services/audio/deviceAudio';
import { onEarbudsLost } from '@/services/audio/earbuds';
import { createDeviceBilling } from '@/services/billing/deviceBilling';
import { createDeviceClock } from '@/services/clock/deviceClock';
import { vibratePhone } from '@/services/haptics/phoneHaptics';
import { createDeviceHealth } from '@/services/health/deviceHealth';
import { createDeviceLifecycle } from '@/services/lifecycle/deviceLifecycle';
import { createDeviceTransport } from '@/services/link/deviceTransport';
import { deviceLocale } from '@/services/locale/deviceLocale';
import { PhoneApp } from '@/shell/PhoneApp';
import { launchPhoneStore } from '@/store/phoneStore';

const clock = createDeviceClock();

const launch = launchPhoneStore({
  storage: AsyncStorage,
  clock,
  transport: createDeviceTransport(),
  health: createDeviceHealth(),
  billing: createDeviceBilling(),
  usage: null,
  audio: createDeviceAudio(clock.pulse, onEarbudsLost),
  vibrate: vibratePhone,
  lifecycle: createDeviceLifecycle(clock.timeouts),
  locale: deviceLocale,
  newId: randomUUID,
  appVersion: APP_VERSION,
});

registerRootComponent(() => <PhoneApp launch={launch} />);
