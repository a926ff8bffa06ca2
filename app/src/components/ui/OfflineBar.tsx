import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { SPACING } from '../../theme/spacing';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface OfflineBarProps {
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing while the phone is online. */
export function OfflineBar({ style }: OfflineBarProps): ReactElement | null {
  const { colors } = useAppTheme();
  const isOnline = useIsOnline();
  if (isOnline) return null;

  return (
    <View aria-live="polite" style={[styles.bar, { backgroundColor: colors.surfaceVariant }, style]}>
      <Icon name="cloud-off-outline" size={16} />
      <AppText variant="control">Offline</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 30,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
  },
});
