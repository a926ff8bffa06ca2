import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../theme/spacing';

/** Returns the bottom padding that keeps the end of scrolling content clear of the home indicator. */
export function useScrollEndPadding(): number {
  return useSafeAreaInsets().bottom + SPACING.xl;
}
