import { BEACON_ALERT_RADIUS_KM } from '@reefcall/core/beacons/beacon';
import { getApproximatePosition, getDistanceKm } from '@reefcall/core/geo/position';
import type { Site } from '@reefcall/core/sites/site';
import { compact, uniqBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { FieldGroup } from '../../components/form/FieldGroup';
import { LocationSearch } from '../../components/LocationSearch';
import { SiteRow } from '../../components/SiteRow';
import { CheckRow } from '../../components/ui/CheckRow';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { Sheet } from '../../components/ui/Sheet';
import { useDevicePosition } from '../../hooks/useDevicePosition';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocateMe } from '../../hooks/useLocateMe';
import { useNearbySites } from '../../hooks/useSites';
import type { BeaconFormValues, BeaconLocation } from './beaconForm';

interface BeaconLocationFieldProps {
  control: Control<BeaconFormValues>;
}

const LISTED_SITE_COUNT = 3;

export function BeaconLocationField({ control }: BeaconLocationFieldProps): ReactElement {
  const { formatDistance } = useFormatters();
  const { field, fieldState } = useController({ control, name: 'location' });
  const location: BeaconLocation | undefined = field.value;
  // A site from the route or from search stays in the list, however far away it is.
  const [pinnedSite, setPinnedSite] = useState(location?.site);
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  const { position } = useDevicePosition();
  const { data: nearbySites = [] } = useNearbySites(
    position && getApproximatePosition(position),
    BEACON_ALERT_RADIUS_KM,
  );
  const listedSites = uniqBy(compact([pinnedSite, ...nearbySites]), (site) => site.id).slice(
    0,
    LISTED_SITE_COUNT,
  );
  const { isLocating, locateDevice } = useLocateMe((devicePosition) =>
    field.onChange({ site: null, position: getApproximatePosition(devicePosition) }),
  );

  function selectSearchResult(site: Site): void {
    setPinnedSite(site);
    setIsSearchOpen(false);
    field.onChange({ site });
  }

  return (
    <FieldGroup label="Where" error={fieldState.error?.message}>
      <RowGroup>
        <CheckRow
          type="radio"
          icon="crosshairs-gps"
          title="My current position"
          subtitle={isLocating ? 'Finding you…' : 'Approximate area'}
          checked={location?.site === null}
          disabled={isLocating}
          onPress={() => void locateDevice()}
        />
        {listedSites.map((site) => (
          <CheckRow
            key={site.id}
            type="radio"
            icon="diving-scuba-flag"
            title={site.name}
            subtitle={position ? `${formatDistance(getDistanceKm(position, site))} away` : site.region}
            checked={location?.site?.id === site.id}
            disabled={isLocating}
            onPress={() => field.onChange({ site })}
          />
        ))}
        <ListRow
          icon="magnify"
          title="Search for a site"
          disabled={isLocating}
          onPress={() => setIsSearchOpen(true)}
        />
      </RowGroup>
      <Sheet visible={isSearchOpen} title="Choose a site" onDismiss={() => setIsSearchOpen(false)}>
        <LocationSearch placeholder="Search dive sites" onSelectSite={selectSearchResult}>
          <RowGroup variant="plain">
            {nearbySites.map((site) => (
              <SiteRow key={site.id} site={site} origin={position} onPress={() => selectSearchResult(site)} />
            ))}
          </RowGroup>
        </LocationSearch>
      </Sheet>
    </FieldGroup>
  );
}
