import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { FeedbackAction } from '../../hooks/useFeedback';
import type { ColorToken } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { TextLink } from './TextLink';

type NoticeVariant = 'info' | 'success' | 'warning' | 'error';

interface NoticeProps {
  message: string;
  title?: string;
  variant?: NoticeVariant;
  icon?: IconName;
  action?: FeedbackAction;
  style?: StyleProp<ViewStyle>;
}

const VARIANT_STYLES: Record<NoticeVariant, { icon: IconName; iconColor: ColorToken; border: ColorToken }> = {
  info: { icon: 'information-outline', iconColor: 'primary', border: 'outlineVariant' },
  success: { icon: 'check-circle-outline', iconColor: 'success', border: 'success' },
  warning: { icon: 'alert-outline', iconColor: 'warning', border: 'warning' },
  error: { icon: 'alert-circle-outline', iconColor: 'error', border: 'error' },
};

export function Notice({ message, title, variant = 'info', icon, action, style }: NoticeProps): ReactElement {
  const { colors } = useAppTheme();
  const variantStyle = VARIANT_STYLES[variant];

  return (
    <Card style={[styles.notice, { borderColor: colors[variantStyle.border] }, style]}>
      <Icon name={icon ?? variantStyle.icon} color={variantStyle.iconColor} />
      <View
        accessible
        role={variant === 'error' ? 'alert' : undefined}
        aria-live="polite"
        style={styles.text}
      >
        {title ? <AppText variant="control">{title}</AppText> : null}
        <AppText variant="secondary" color="onSurface">
          {message}
        </AppText>
      </View>
      {action && <TextLink {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  text: { flex: 1, gap: 2 },
});
