/** On iOS, expo-audio pauses its players, which the audio output already reports as an interruption. */
export function onEarbudsLost(_listener: () => void): void {}
