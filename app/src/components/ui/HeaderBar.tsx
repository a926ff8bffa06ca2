import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TARGET_SIZE, SPACING } from '../../theme/spacing';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { AppText } from './AppText';
import { BackButton, type BackButtonType } from './BackButton';

export interface HeaderBarProps {
  title?: string;
  backType?: BackButtonType;
  isBackDisabled?: boolean;
  /** Round icon buttons at the end of the bar. */
  actions?: ReactNode;
}

/** The height of the bar below the top safe area inset. */
export const HEADER_BAR_HEIGHT = MIN_TARGET_SIZE + 2 * SPACING.sm;

export function HeaderBar({ title, backType, isBackDisabled, actions }: HeaderBarProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.bar, { marginTop: insets.top }]}>
      <BackButton type={backType} disabled={isBackDisabled} />
      {title ? (
        <AppText
          variant="section"
          role="heading"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
      ) : null}
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: HEADER_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
  title: { flex: 1, fontSize: 17 },
  actions: { minWidth: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
