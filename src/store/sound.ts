import { i18n } from '@/localization/i18n';
import { createCoach, type Sound } from '@/services/audio/coach';

import { selectLanguage, selectWorkout } from './selectors';
import { type PhoneState, playerChanged, workoutFinished } from './slices';
import type { Wiring } from './wiring';

export function selectVoiceLanguage(state: PhoneState): Sound['language'] {
  const { voiceLang } = state.settings;
  return voiceLang === 'auto' ? selectLanguage(state) : voiceLang;
}

function soundOf(state: PhoneState): Sound {
  const { musicOn, musicVolume } = state.settings;
  const workout = selectWorkout(state);
  return {
    language: selectVoiceLanguage(state),
    title: workout ? i18n.t(`courses.${workout.courseId}.title`) : '',
    musicVolume: musicOn ? musicVolume : 0,
    muted: state.player.muted,
  };
}

/** The phone speaks whenever its Player is open, whichever device leads. */
export function followWithSound({ services, runtime, dispatch, getState, listen }: Wiring): void {
  const coach = createCoach(services.audio, services.clock.timeouts, (unspoken) => {
    if (getState().player.unspoken !== unspoken) dispatch(playerChanged({ unspoken }));
  });

  listen({
    predicate: (_, state, before) =>
      selectWorkout(state) !== selectWorkout(before) ||
      state.settings !== before.settings ||
      state.player.isOpen !== before.player.isOpen ||
      state.player.muted !== before.player.muted,
    effect: () =>
      coach.follow(getState().player.isOpen ? selectWorkout(getState()) : null, soundOf(getState())),
  });
  listen({
    actionCreator: workoutFinished,
    effect({ payload }) {
      if (payload === 'completed') coach.congratulate(soundOf(getState()));
    },
  });
  services.audio.onInterruption(() => {
    if (getState().player.isOpen) runtime.act({ type: 'interrupt' });
  });
}
