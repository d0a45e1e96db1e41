import { useWindowDimensions } from 'react-native';

const FULL_SIZE = { width: 390, height: 844 };

/** The Player's text is large already. Any larger would push the countdown off the screen. */
export const MAX_TEXT_SCALE = 1.3;

/** What the ring and the large type shrink by on a small phone, so that the coach keeps her room. */
export function usePlayerScale(): number {
  const { width, height } = useWindowDimensions();
  return Math.min(1, width / FULL_SIZE.width, (height / FULL_SIZE.height) ** 1.4);
}
