import { registerRootComponent } from 'expo';

import { APP_VERSION } from '@/services/appVersion';
import { createDeviceAudio } from '@/services/audio/deviceAudio';
import { vibratePhone } from '@/services/haptics/phoneHaptics';
import { onFrontChange } from '@/services/lifecycle/foreground';
import { PhoneApp } from '@/shell/PhoneApp';
import { launchPhoneStore } from '@/store/phoneStore';

import { connectToPage } from '../frame/connect';
import { declareFonts } from '../frame/fonts';

declareFonts();

const launch = connectToPage('phone').then(({ services, page, onStoreChange, onIncomingCall }) => {
  const { getProducts, purchase, restore, currentEntitlement, openSubscriptions } = page;
  return launchPhoneStore({
    ...services,
    billing: {
      getProducts,
      purchase,
      restore,
      currentEntitlement,
      openSubscriptions,
      onChange: onStoreChange,
    },
    usage: page,
    audio: createDeviceAudio(services.clock.pulse, onIncomingCall),
    vibrate: vibratePhone,
    lifecycle: {
      onFrontChange,
      onCrash: (listener) => window.addEventListener('error', ({ error }) => void listener(error)),
    },
    appVersion: APP_VERSION,
  });
});

registerRootComponent(() => <PhoneApp launch={launch} />);
