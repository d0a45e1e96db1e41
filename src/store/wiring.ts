import type { ThunkAction, ThunkDispatch, TypedStartListening, UnknownAction } from '@reduxjs/toolkit';

import type { Runtime } from '@/runtime/runtime';
import type { PhoneServices } from '@/services/phoneServices';

import type { PhoneState } from './slices';

export type Extra = { services: PhoneServices; runtime: Runtime };
export type PhoneDispatch = ThunkDispatch<PhoneState, Extra, UnknownAction>;
export type Thunk<Result = void> = ThunkAction<Result, PhoneState, Extra, UnknownAction>;

/** What each concern is handed at launch to tie its slice to the services. */
export type Wiring = Extra & {
  dispatch: PhoneDispatch;
  getState: () => PhoneState;
  listen: TypedStartListening<PhoneState, PhoneDispatch>;
};
