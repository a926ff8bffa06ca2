import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FeedbackAction } from '../../hooks/useFeedback';
import { SPACING } from '../../theme/spacing';
import type { Accent } from '../../theme/themes';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';
import { TextLink } from './TextLink';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  accent?: Accent;
  action?: FeedbackAction;
  /** Draws a single row, for one section of a screen. */
  compact?: boolean;
}

export function EmptyState({
  icon,
  title,
  message,
  accent,
  action,
  compact = false,
}: EmptyStateProps): ReactElement {
  if (compact) {
    return (
      <RowGroup>
        <ListRow
          leading={<IconTile icon={icon} accent={accent} />}
          title={title}
          subtitle={message}
          numberOfLines={0}
          trailing={action && <TextLink {...action} />}
        />
      </RowGroup>
    );
  }

  return (
    <View style={styles.state}>
      <IconTile icon={icon} accent={accent} size={68} />
      <View style={styles.text}>
        <AppText variant="section" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText color="onSurfaceVariant" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      {action && <Button {...action} size="small" variant={accent === 'beacon' ? 'beacon' : 'primary'} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: SPACING.lg, paddingHorizontal: SPACING.xl, paddingVertical: 48 },
  text: { gap: 6, maxWidth: 300 },
});
