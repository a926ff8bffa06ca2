import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppTheme } from '../../theme/useAppTheme';

/** Returns a scroll view's `refreshControl`, which spins for a pull and not for a background refetch. */
export function useRefreshControl(
  onRefresh: (() => unknown) | undefined,
  topOffset = 0,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useAppTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent(): Promise<void> {
    setIsRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    onRefresh && (
      <RefreshControl
        // An offline refetch is paused, so it does not settle until the phone reconnects.
        refreshing={isRefreshing && isOnline}
        onRefresh={() => void refreshContent()}
        progressViewOffset={topOffset}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
      />
    )
  );
}
