import { formatPosition } from '@reefcall/core/geo/coordinateText';
import type { Position } from '@reefcall/core/geo/position';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import { RADIUS } from '../../theme/radius';
import { MIN_TARGET_SIZE, SPACING } from '../../theme/spacing';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { useAppTheme } from '../../theme/useAppTheme';

interface CoordinatesPillProps {
  position: Position;
  onPress: () => void;
}

const DECIMAL_COUNT = 4;

export function CoordinatesPill({ position, onPress }: CoordinatesPillProps): ReactElement {
  const { colors } = useAppTheme();
  const coordinates = formatPosition(position, DECIMAL_COUNT);

  return (
    <Touchable
      accessibilityLabel={`Type coordinates, now ${coordinates}`}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}>
        <AppText
          variant="control"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.text}
        >
          {`Hold pin to drag · ${coordinates}`}
        </AppText>
        <Icon name="pencil-outline" size={16} color="primary" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, flexShrink: 1, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  text: { flexShrink: 1, fontSize: 12 },
});
