import type { Measurement } from '@reefcall/core/units/units';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { SPACING } from '../../../theme/spacing';
import { useAppTheme } from '../../../theme/useAppTheme';

export interface ReadingTileProps {
  label: string;
  icon: IconName;
  /** Null shows a dash, and `caption` then gives the reason. */
  measurement: Measurement | null;
  caption: string;
  /** The bearing that an arrow beside `caption` points to. */
  arrowBearingDeg?: number;
  isSelected?: boolean;
  onPress?: () => void;
}

export const READING_TILE_GAP = 10;
export const READING_TILE_HEIGHT = 101;

export function ReadingTile({
  label,
  icon,
  measurement,
  caption,
  arrowBearingDeg,
  isSelected = false,
  onPress,
}: ReadingTileProps): ReactElement {
  const { colors } = useAppTheme();
  const valueText = measurement ? `${measurement.value} ${measurement.unit}, ` : '';

  return (
    <Card
      onPress={onPress}
      accessibilityLabel={`${label}: ${valueText}${caption}`}
      style={[styles.tile, isSelected && { borderColor: colors.primary }]}
    >
      <View style={styles.header}>
        <AppText variant="label" style={styles.text}>
          {label}
        </AppText>
        <Icon name={icon} size={16} color="primary" />
      </View>
      <View style={styles.value}>
        <AppText variant="reading" color={measurement ? 'onSurface' : 'onSurfaceVariant'}>
          {measurement?.value ?? '–'}
        </AppText>
        {measurement && <AppText variant="secondary">{measurement.unit}</AppText>}
      </View>
      <View style={styles.caption}>
        {arrowBearingDeg !== undefined && (
          <View style={{ transform: [{ rotate: `${arrowBearingDeg}deg` }] }}>
            <Icon name="navigation" size={13} color="onSurfaceVariant" />
          </View>
        )}
        <AppText variant="secondary" style={styles.text}>
          {caption}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 2, paddingVertical: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', minHeight: 18 },
  value: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  caption: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flexShrink: 1 },
});
