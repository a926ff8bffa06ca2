import { useNavigation } from '@react-navigation/native';
import { getSpeciesName } from '@reefcall/core/sightings/taxon';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { SightingFilter } from '../../api/sightings';
import { formatSightingDate, formatSightingLocation } from '../../format/sightingLabels';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenContent } from '../../hooks/useOpenContent';
import { useSightingFeed } from '../../hooks/useSightings';
import { RADIUS } from '../../theme/radius';
import { SPACING } from '../../theme/spacing';
import { AppText } from '../ui/AppText';
import { MAX_RAIL_ITEM_COUNT, ResourceRail } from '../ui/ResourceRail';
import { Section } from '../ui/Section';
import { Touchable } from '../ui/Touchable';
import { NoSightingsState } from './NoSightingsState';
import { SightingThumbnail } from './SightingThumbnail';

const ITEM_SIZE = { width: 132, height: 178 };

/** The "Recent sightings" section of Discover, a site or a profile. */
export function SightingRail(filter: SightingFilter): ReactElement {
  const navigation = useNavigation();
  const openContent = useOpenContent();
  const formatters = useFormatters();
  const sightings = useSightingFeed(filter, MAX_RAIL_ITEM_COUNT);
  const feedAction = {
    label: 'See all',
    accessibilityLabel: 'See all sightings',
    onPress: () => navigation.navigate('SightingFeed', filter),
  };

  return (
    <Section title="Recent sightings" action={sightings.data?.length ? feedAction : undefined}>
      <ResourceRail
        resource={sightings}
        itemSize={ITEM_SIZE}
        empty={<NoSightingsState compact {...filter} />}
        renderItem={(sighting) => (
          <Touchable onPress={() => openContent({ type: 'sighting', id: sighting.id })}>
            <SightingThumbnail sighting={sighting} style={styles.photo} />
            <AppText variant="control" numberOfLines={1}>
              {getSpeciesName(sighting)}
            </AppText>
            <AppText variant="secondary" numberOfLines={1}>
              {filter.siteId ? formatSightingDate(formatters, sighting) : formatSightingLocation(sighting)}
            </AppText>
          </Touchable>
        )}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  photo: { height: ITEM_SIZE.width, marginBottom: SPACING.sm, borderRadius: RADIUS.card },
});
