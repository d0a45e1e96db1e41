import { createContext, useContext } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import type { PhoneState } from './slices';
import type { PhoneDispatch } from './wiring';

/** A screen that is out of view keeps what it last drew, and catches up as it comes back. */
export const InViewContext = createContext(true);

export const usePhoneDispatch = useDispatch.withTypes<PhoneDispatch>();

const alwaysSame = (): boolean => true;

export function usePhoneSelector<Selected>(select: (state: PhoneState) => Selected): Selected {
  return useSelector(select, useContext(InViewContext) ? Object.is : alwaysSame);
}
