import { earbuds } from '@/modules/earbuds/earbuds';

/** On Android, expo-audio plays on through the speaker. */
export function onEarbudsLost(listener: () => void): void {
  earbuds.addListener('onLost', () => listener());
  earbuds.watch();
}
