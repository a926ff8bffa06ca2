import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN } from '../theme/spacing';
import { useAppTheme } from '../theme/useAppTheme';
import { EmptyState } from './ui/EmptyState';

/** Replaces the app after an error in rendering. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <EmptyState
        icon="lifebuoy"
        title="Something went wrong"
        message="Your drafts and unsent messages are safe."
        action={{ label: 'Restart Reefcall', onPress: resetErrorBoundary }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', padding: SCREEN_MARGIN },
});
