import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { bindNumbersToUnits } from '../../format/text';
import type { ColorToken } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface RowContentProps {
  title: string;
  subtitle?: string | null;
  /** A plain icon, as in a menu. Use `leading` for a tile or an avatar. */
  icon?: IconName;
  iconColor?: ColorToken;
  leading?: ReactNode;
  disabled?: boolean;
}

interface ListRowProps extends RowContentProps, AccessibilityProps {
  titleColor?: ColorToken;
  /** The line limit of the title and of the subtitle. 0 removes it. */
  numberOfLines?: number;
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  testID?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconColor = 'primary',
  leading,
  disabled,
  titleColor,
  numberOfLines = 2,
  onPress,
  trailing = onPress && <Icon name="chevron-right" color="onSurfaceVariant" />,
  ...viewProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={iconColor} />}
      {leading}
      <View style={styles.text}>
        <AppText variant="rowTitle" color={titleColor} numberOfLines={numberOfLines}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" numberOfLines={numberOfLines}>
            {bindNumbersToUnits(subtitle)}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </>
  );

  if (!onPress) {
    return (
      <View style={styles.row} {...viewProps}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.row, disabled && styles.disabled]}
      {...viewProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 51, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 11 },
  text: { flex: 1 },
  disabled: { opacity: 0.5 },
});
