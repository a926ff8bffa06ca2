import type { Site } from '@reefcall/core/sites/site';
import { SITE_RESULT_COUNT } from '@reefcall/core/sites/siteSearch';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '../format/text';
import { useGeocodingResults } from '../hooks/useGeocodingResults';
import { useSiteSearch } from '../hooks/useSites';
import type { GeocodingResult, LocationKind } from '../services/geocoding/geocodingService';
import { SPACING } from '../theme/spacing';
import { SiteRow } from './SiteRow';
import { AppText } from './ui/AppText';
import { EmptyState } from './ui/EmptyState';
import type { IconName } from './ui/Icon';
import { IconTile } from './ui/IconTile';
import { ListRow } from './ui/ListRow';
import { ResourceView } from './ui/ResourceView';
import { RowGroup } from './ui/RowGroup';
import { SkeletonList } from './ui/SkeletonList';

/** A search covers each kind of result that has a handler. */
export interface LocationSelectionProps {
  onSelectLocation?: (location: GeocodingResult) => void;
  onSelectSite?: (site: Site) => void;
}

interface LocationSearchResultsProps extends LocationSelectionProps {
  searchText: string;
}

const MAX_LOCATION_COUNT = 8;

/** Keeps the first sites above the keyboard. */
const MAX_LOCATION_COUNT_WITH_SITES = 3;

const KIND_DISPLAYS: Record<LocationKind, { label: string; icon: IconName }> = {
  country: { label: 'Country', icon: 'earth' },
  region: { label: 'Region', icon: 'map-outline' },
  town: { label: '', icon: 'city-variant-outline' },
  island: { label: '', icon: 'island' },
  sea: { label: 'Sea', icon: 'waves' },
  destination: { label: '', icon: 'map-marker-outline' },
};

/** The locations and sites that match `searchText`. It does not scroll, and is empty without text. */
export function LocationSearchResults({
  searchText,
  onSelectLocation,
  onSelectSite,
}: LocationSearchResultsProps): ReactElement | null {
  const text = searchText.trim();
  const locationLimit = onSelectSite ? MAX_LOCATION_COUNT_WITH_SITES : MAX_LOCATION_COUNT;
  const { results: locations, isSearching } = useGeocodingResults(
    onSelectLocation ? text : '',
    locationLimit,
  );
  const sites = useSiteSearch(onSelectSite ? text : '');
  const hasSiteSection = sites.data?.length !== 0;

  if (text === '') return null;
  if (locations.length === 0 && !hasSiteSection && !isSearching) {
    const suggestion = onSelectLocation ? 'a nearby town or island' : 'one word of the name';
    return (
      <EmptyState
        compact
        icon="magnify"
        title={`No matches for “${text}”`}
        message={`Check the spelling, or try ${suggestion}.`}
      />
    );
  }

  return (
    <View style={styles.sections}>
      {locations.length > 0 && (
        <View>
          <AppText variant="label" accessibilityRole="header">
            Places
          </AppText>
          <RowGroup variant="plain">
            {locations.map((location) => (
              <ListRow
                key={location.id}
                title={location.name}
                subtitle={joinDetails([KIND_DISPLAYS[location.kind].label, location.region])}
                leading={<IconTile icon={KIND_DISPLAYS[location.kind].icon} accent="neutral" />}
                onPress={() => onSelectLocation?.(location)}
              />
            ))}
          </RowGroup>
        </View>
      )}
      {hasSiteSection && (
        <View>
          <AppText variant="label" accessibilityRole="header" style={!sites.data && styles.statusHeader}>
            Dive sites
          </AppText>
          <ResourceView resource={sites} skeleton={<SkeletonList count={1} />} compact>
            {(matches) => (
              <RowGroup variant="plain">
                {matches.slice(0, SITE_RESULT_COUNT).map((site) => (
                  <SiteRow
                    key={site.id}
                    site={site}
                    detail={site.region}
                    onPress={() => onSelectSite?.(site)}
                  />
                ))}
              </RowGroup>
            )}
          </ResourceView>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.md },
  statusHeader: { marginBottom: SPACING.sm },
});
