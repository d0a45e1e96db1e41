export const DEVICES = ['phone', 'watch'] as const;
export type Device = (typeof DEVICES)[number];

/** How the other device stands. `asleep` is a watch app that is closed but that the phone can wake. */
export type Reach = 'unpaired' | 'notInstalled' | 'outOfReach' | 'asleep' | 'reachable';

export type Vibration = 'work' | 'switch' | 'rest' | 'finish';

export function canBeReached(reach: Reach): reach is 'reachable' | 'asleep' {
  return reach === 'reachable' || reach === 'asleep';
}

/** A tap this soon after another is taken for the second of a double tap. */
export const DOUBLE_TAP_MS = 400;
