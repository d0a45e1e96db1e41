import type { Thunk } from './wiring';

/** Asks if it never has, and otherwise retries what is owed. */
export function askHealthOnce(): Thunk<Promise<void>> {
  return async (_, __, { runtime }) => {
    if ((await runtime.health.refreshAccess()) === 'notAsked') await runtime.health.requestAccess();
  };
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
