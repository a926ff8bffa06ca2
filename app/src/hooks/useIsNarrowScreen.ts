import { useWindowDimensions } from 'react-native';

const REGULAR_SCREEN_WIDTH = 375;

/** True on a small phone, and on any phone whose text size leaves as little room. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < REGULAR_SCREEN_WIDTH;
}
