import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/spacing';
import { LinkedText } from './LinkedText';
import { AppText } from './ui/AppText';
import { TextLink } from './ui/TextLink';

interface ExpandableTextProps {
  text: string;
  /** Makes web addresses tappable. */
  detectsLinks?: boolean;
}

const COLLAPSED_LINE_COUNT = 5;
/** More characters than `COLLAPSED_LINE_COUNT` lines hold on the widest phone. */
const MIN_COLLAPSIBLE_LENGTH = 320;

/** Body text that starts collapsed when it is long. */
export function ExpandableText({ text, detectsLinks = false }: ExpandableTextProps): ReactElement {
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [text]);
  const isCollapsible =
    text.length >= MIN_COLLAPSIBLE_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT;
  const BodyText = detectsLinks ? LinkedText : AppText;

  return (
    <View style={styles.container}>
      <BodyText numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>
        {text}
      </BodyText>
      {isCollapsible && (
        <TextLink label={isExpanded ? 'Show less' : 'Read more'} onPress={() => setIsExpanded(!isExpanded)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
});
