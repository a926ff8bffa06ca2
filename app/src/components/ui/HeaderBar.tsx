import { useState, type ReactElement, type ReactNode } from 'react';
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
  const [actionsWidth, setActionsWidth] = useState(MIN_TARGET_SIZE);

  return (
    <View style={[styles.bar, { marginTop: insets.top }]}>
      <BackButton type={backType} disabled={isBackDisabled} />
      {title ? (
        <View style={styles.titleArea}>
          {/* Balances actions that are wider than the back button. It shrinks before a long title does. */}
          <View style={[styles.spacer, { width: actionsWidth - MIN_TARGET_SIZE }]} />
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
        </View>
      ) : null}
      <View style={styles.actions} onLayout={({ nativeEvent }) => setActionsWidth(nativeEvent.layout.width)}>
        {actions}
      </View>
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
  titleArea: { flex: 1, flexDirection: 'row' },
  spacer: { flexShrink: 1 },
  title: { maxWidth: '100%', flexGrow: 1, flexShrink: 0, fontSize: 17 },
  actions: { minWidth: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
