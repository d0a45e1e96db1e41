/** Called whether or not anything is playing. */
export function onEarbudsLost(listener: () => void): void;
