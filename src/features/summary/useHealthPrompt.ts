import { useEffect, useRef } from 'react';

import { askHealthOnce } from '@/store/health';
import { usePhoneDispatch, usePhoneSelector } from '@/store/hooks';

/** A workout can end behind the lock screen, where the system cannot prompt, so this waits for the user. */
export function useHealthPrompt(): void {
  const dispatch = usePhoneDispatch();
  const inFront = usePhoneSelector((state) => state.player.inFront);
  // Android's prompt itself sends the app behind and back.
  const hasAsked = useRef(false);

  useEffect(() => {
    if (!inFront || hasAsked.current) return;
    hasAsked.current = true;
    void dispatch(askHealthOnce());
  }, [dispatch, inFront]);
}
