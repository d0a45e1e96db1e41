import { useWindowDimensions } from 'react-native';

const FULL_SIZE = { width: 390, height: 844 };

/** What the ring and the large type shrink by on a small phone, so that the coach keeps her room. */
export function usePlayerScale(): number {
  const { width, height } = useWindowDimensions();
  return Math.min(1, width / FULL_SIZE.width, (height / FULL_SIZE.height) ** 1.4);
}
