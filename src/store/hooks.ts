import { useDispatch, useSelector } from 'react-redux';

import type { PhoneState } from './slices';
import type { PhoneDispatch } from './wiring';

export const usePhoneDispatch = useDispatch.withTypes<PhoneDispatch>();
export const usePhoneSelector = useSelector.withTypes<PhoneState>();
