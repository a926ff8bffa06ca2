import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAccentToken } from '../../theme/accents';
import { RADIUS } from '../../theme/radius';
import { SPACING } from '../../theme/spacing';
import type { Accent } from '../../theme/themes';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  accent?: Accent;
  icon?: IconName;
}

export function Badge({ label, accent = 'primary', icon }: BadgeProps): ReactElement {
  const { accents } = useAppTheme();
  const color = getAccentToken(accent);

  // The outer row stops the pill from stretching to the width of a column.
  return (
    <View style={styles.row}>
      <View style={[styles.row, styles.pill, { backgroundColor: accents[accent].tint }]}>
        {icon && <Icon name={icon} size={13} color={color} />}
        <AppText
          variant="label"
          color={color}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  pill: { gap: SPACING.xs, paddingHorizontal: 9, paddingVertical: SPACING.xs, borderRadius: RADIUS.pill },
  label: { fontWeight: '700', letterSpacing: 0.4 },
});
