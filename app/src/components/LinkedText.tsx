import { useMemo, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { splitAtWebLinks } from '../format/webLinks';
import { useOpenWebLink } from '../hooks/useOpenWebLink';
import type { ColorToken } from '../theme/colors';
import { useAppTheme } from '../theme/useAppTheme';
import { AppText, type AppTextProps } from './ui/AppText';

interface LinkedTextProps extends AppTextProps {
  children: string;
  linkColor?: ColorToken;
  /** A link takes the touch from a pressable ancestor, so pass that ancestor's handler. */
  onLinkLongPress?: () => void;
}

/** A user's text, in which each web address opens the browser. */
export function LinkedText({
  children: text,
  linkColor = 'primary',
  onLinkLongPress,
  ...textProps
}: LinkedTextProps): ReactElement {
  const { colors } = useAppTheme();
  const openWebLink = useOpenWebLink();
  const segments = useMemo(() => splitAtWebLinks(text), [text]);

  if (segments.every(({ url }) => url === null)) return <AppText {...textProps}>{text}</AppText>;

  return (
    <AppText {...textProps}>
      {segments.map(({ text: segmentText, url }, index) =>
        url === null ? (
          segmentText
        ) : (
          <Text
            key={index}
            accessibilityRole="link"
            onPress={() => openWebLink(url)}
            onLongPress={onLinkLongPress}
            style={[styles.link, { color: colors[linkColor] }]}
          >
            {segmentText}
          </Text>
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
