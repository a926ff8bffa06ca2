import { useNavigation } from '@react-navigation/native';
import { getDistanceKm, type Position } from '@reefcall/core/geo/position';
import type { ReactElement } from 'react';

import { Notice } from '../../components/ui/Notice';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useFormatters } from '../../hooks/useFormatters';
import { useNearbySites } from '../../hooks/useSites';

interface DuplicateSiteWarningProps {
  position: Position;
  editedSiteId?: string;
}

const DUPLICATE_RADIUS_KM = 0.2;
const METRES_PER_KM = 1000;

/** Names the nearest other site within 200 m of `position`. It never prevents saving. */
export function DuplicateSiteWarning({
  position,
  editedSiteId,
}: DuplicateSiteWarningProps): ReactElement | null {
  const navigation = useNavigation();
  const { formatLength } = useFormatters();
  const searchedPosition = useDebouncedValue(position);
  const site = useNearbySites(searchedPosition, DUPLICATE_RADIUS_KM).data?.find(
    ({ id }) => id !== editedSiteId,
  );
  if (!site) return null;

  const distanceM = Math.round(getDistanceKm(searchedPosition, site) * METRES_PER_KM);
  const proximity = distanceM === 0 ? 'at this position' : `${formatLength(distanceM)} away`;
  return (
    <Notice
      variant="warning"
      icon="map-marker-alert-outline"
      message={`${site.name} is ${proximity}. Is it the same site?`}
      action={{ label: 'View', onPress: () => navigation.navigate('SiteDetail', { siteId: site.id }) }}
    />
  );
}
