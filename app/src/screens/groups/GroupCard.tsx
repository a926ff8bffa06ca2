import { getDistanceKm, type Position } from '@reefcall/core/geo/position';
import type { Group } from '@reefcall/core/groups/group';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GROUP_KIND_LABELS } from '../../components/groups/groupLabels';
import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { ContourCover } from '../../components/ui/ContourCover';
import { Icon } from '../../components/ui/Icon';
import { formatCount, joinDetails } from '../../format/text';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenContent } from '../../hooks/useOpenContent';
import { SPACING } from '../../theme/spacing';

interface GroupCardProps {
  group: Group;
  isMember: boolean;
  /** The card shows the distance of the home area from this position. */
  origin?: Position;
}

export const GroupCard = memo(function GroupCard({ group, isMember, origin }: GroupCardProps): ReactElement {
  const { formatDistance } = useFormatters();
  const openContent = useOpenContent();
  const { homeArea } = group;
  const distance = origin && homeArea && formatDistance(getDistanceKm(origin, homeArea));

  return (
    <Card
      testID={`group-card-${group.id}`}
      onPress={() => openContent({ type: 'group', id: group.id })}
      style={styles.card}
    >
      <ContourCover id={group.id} palette="group" style={styles.cover}>
        <View style={styles.badges}>
          <Badge label={GROUP_KIND_LABELS[group.kind].label} />
          {isMember && <Badge label="Member" accent="success" icon="check" />}
        </View>
        <AppText variant="heading" numberOfLines={2} style={styles.name}>
          {group.name}
        </AppText>
      </ContourCover>
      <View style={styles.body}>
        {group.description ? <AppText numberOfLines={2}>{group.description}</AppText> : null}
        <View style={styles.details}>
          <Icon name={homeArea ? 'map-marker-outline' : 'earth'} size={17} color="onSurfaceVariant" />
          <AppText variant="secondary" numberOfLines={1} style={styles.homeArea}>
            {joinDetails([distance, homeArea?.name ?? 'Worldwide'])}
          </AppText>
          <Icon name="account-multiple-outline" size={17} color="onSurfaceVariant" />
          <AppText variant="secondary">{formatCount(group.memberCount, 'member')}</AppText>
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0 },
  cover: { minHeight: 112, justifyContent: 'space-between', gap: SPACING.md, padding: 14 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  name: { fontSize: 22, lineHeight: 27 },
  body: { gap: 10, padding: 14, paddingTop: SPACING.md },
  details: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  homeArea: { flex: 1 },
});
