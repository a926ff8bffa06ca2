import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { SPACING } from '../../theme/spacing';

const SECTIONS = [
  {
    title: 'What goes',
    icon: 'close',
    color: 'error',
    lines: [
      'Your profile, sign-in, settings, blocks and notifications',
      'Your sightings, photos, reviews and Beacons',
      'Your RSVPs and memberships',
      'Upcoming events that you organise are cancelled',
    ],
  },
  {
    title: 'What stays',
    icon: 'check',
    color: 'onSurfaceVariant',
    lines: [
      'Your chat messages and events, shown as “Removed user”',
      'Sites that you added, without your name',
      'Your groups, each passed to its longest-standing member. An empty one is deleted.',
      'Reports that you sent, without your name',
    ],
  },
] as const;

export function RemovalConsequences(): ReactElement {
  return (
    <>
      {SECTIONS.map(({ title, icon, color, lines }) => (
        <Card key={title} style={styles.card}>
          <AppText variant="label">{title}</AppText>
          {lines.map((line) => (
            <View key={line} style={styles.line}>
              <Icon name={icon} color={color} size={20} />
              <AppText style={styles.text}>{line}</AppText>
            </View>
          ))}
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  line: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
