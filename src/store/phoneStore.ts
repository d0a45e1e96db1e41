import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';

import { i18n } from '@/localization/i18n';
import { createRuntime } from '@/runtime/runtime';
import type { PhoneServices } from '@/services/phoneServices';

import { keepAccess } from './access';
import { followMoment } from './moment';
import { selectLanguage } from './selectors';
import { keepSettings } from './settings';
import { launched, type PhoneState, rootReducer } from './slices';
import { followWithSound } from './sound';
import { keepUsage } from './usage';
import type { Extra, PhoneDispatch, Wiring } from './wiring';
import { keepWorkouts } from './workouts';

export type PhoneStore = Store<PhoneState> & { dispatch: PhoneDispatch };

/** The phone app without its screens. Resolves once what is stored has been read. */
export async function launchPhoneStore(services: PhoneServices): Promise<PhoneStore> {
  const extra: Extra = { services, runtime: createRuntime('phone', services) };
  const listeners = createListenerMiddleware<PhoneState, PhoneDispatch>();
  const store = configureStore({
    reducer: rootReducer,
    // These development checks would walk the whole history every second.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: extra }, immutableCheck: false, serializableCheck: false }).prepend(
        listeners.middleware,
      ),
  });
  const { dispatch, getState } = store;
  const wiring: Wiring = { ...extra, dispatch, getState, listen: listeners.startListening };

  wiring.listen({
    predicate: (_, state) => selectLanguage(state) !== i18n.language,
    effect: () => void i18n.changeLanguage(selectLanguage(getState())),
  });
  followMoment(wiring);
  followWithSound(wiring);
  await Promise.all([keepSettings(wiring), keepAccess(wiring), keepUsage(wiring), keepWorkouts(wiring)]);
  dispatch(launched());
  return store;
}
