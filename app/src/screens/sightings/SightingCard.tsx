import type { Sighting } from '@reefcall/core/sightings/sighting';
import { getSpeciesName } from '@reefcall/core/sightings/taxon';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoCard } from '../../components/sightings/PhotoCard';
import { AppText } from '../../components/ui/AppText';
import { UserAvatar } from '../../components/UserAvatar';
import { formatSightingDate, formatSightingLocation } from '../../format/sightingLabels';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenContent } from '../../hooks/useOpenContent';
import { SPACING } from '../../theme/spacing';

interface SightingCardProps {
  sighting: Sighting;
}

export function SightingCard({ sighting }: SightingCardProps): ReactElement {
  const openContent = useOpenContent();
  const formatters = useFormatters();
  const location = formatSightingLocation(sighting);
  const date = formatSightingDate(formatters, sighting);

  return (
    <PhotoCard
      sighting={sighting}
      accessibilityLabel={`${getSpeciesName(sighting)}, ${location}, ${date}`}
      onPress={() => openContent({ type: 'sighting', id: sighting.id })}
    >
      <AppText variant="secondary" numberOfLines={1}>
        {location}
      </AppText>
      <View style={styles.footer}>
        <UserAvatar userId={sighting.userId} size={22} />
        <AppText variant="secondary" numberOfLines={1} style={styles.date}>
          {date}
        </AppText>
      </View>
    </PhotoCard>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: 'auto',
    paddingTop: SPACING.sm,
  },
  date: { flex: 1 },
});
