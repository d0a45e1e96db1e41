import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { usePhoneDispatch, usePhoneSelector } from '@/store/hooks';
import { selectSession, selectWorkout } from '@/store/selectors';
import { playerChanged } from '@/store/slices';
import { closePlayer } from '@/store/workoutCommands';

import { Player } from '../components/Player';

/** Follows one workout, and leaves when that ends on either device. */
export function PlayerScreen(): ReactElement | null {
  const dispatch = usePhoneDispatch();
  const workout = usePhoneSelector(selectWorkout);
  const [id] = useState(workout?.id ?? '');
  const isOver = workout?.id !== id;
  const hasResult = usePhoneSelector((state) => isOver && selectSession(state, id) !== undefined);

  useEffect(() => {
    // Setting up the sound takes a moment, so the screen is drawn first.
    let opening: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => {
      opening = setTimeout(() => dispatch(playerChanged({ isOpen: true })));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(opening);
      dispatch(closePlayer());
    };
  }, [dispatch]);

  useEffect(() => {
    if (hasResult) router.replace(`/summary/${id}`);
    else if (isOver) router.dismissTo('/');
  }, [hasResult, id, isOver]);

  return isOver ? null : <Player workout={workout} />;
}
