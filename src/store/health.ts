import type { Thunk } from './wiring';

export function askHealthOnce(): Thunk<Promise<void>> {
  return (_, __, { runtime }) => runtime.health.askOnce();
}

/** The system does not prompt again after a refusal, so then its settings are opened. */
export function grantHealthAccess(): Thunk<Promise<void>> {
  return async (_, getState, { runtime, services }) => {
    const wasRefused = getState().workouts.healthAccess === 'denied';
    const access = await runtime.health.requestAccess();
    if (wasRefused && access === 'denied') await services.health.openSettings();
  };
}

export function refreshHealthAccess(): Thunk {
  return (_, __, { runtime }) => void runtime.health.refreshAccess();
}
