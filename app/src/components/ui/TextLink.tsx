import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TARGET_SIZE, SPACING } from '../../theme/spacing';
import { TYPOGRAPHY } from '../../theme/typography';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const VERTICAL_PADDING = (MIN_TARGET_SIZE - TYPOGRAPHY.control.lineHeight) / 2;

/** A text action. Negative margins give it a full-size touch target while it lays out as one line of text. */
export function TextLink({ label, onPress, accessibilityLabel = label, style }: TextLinkProps): ReactElement {
  return (
    <Touchable accessibilityLabel={accessibilityLabel} onPress={() => onPress()} style={[styles.link, style]}>
      <AppText variant="control" color="primary">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    paddingVertical: VERTICAL_PADDING,
    marginVertical: -VERTICAL_PADDING,
    paddingHorizontal: SPACING.sm,
    marginHorizontal: -SPACING.sm,
  },
});
