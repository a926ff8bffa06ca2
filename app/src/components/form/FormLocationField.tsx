import type { LocationChoice, SiteChoice } from '@reefcall/core/geo/locationChoice';
import { getApproximatePosition, getDistanceKm } from '@reefcall/core/geo/position';
import { compact, isEqual, uniqBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { useDevicePosition } from '../../hooks/useDevicePosition';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocateMe } from '../../hooks/useLocateMe';
import { useNearbySites } from '../../hooks/useSites';
import { LocationSearch } from '../LocationSearch';
import { SiteRow } from '../SiteRow';
import { CheckRow } from '../ui/CheckRow';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { FieldGroup } from './FieldGroup';
import type { FieldProps } from './fieldProps';

interface FormLocationFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  /** Listed before the nearby sites. */
  suggestedSite?: SiteChoice | null;
}

const NEARBY_RADIUS_KM = 30;
const LISTED_SITE_COUNT = 3;

/** A choice between the phone's approximate position and a site. The form value is a `LocationChoice`. */
export function FormLocationField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  suggestedSite,
}: FormLocationFieldProps<Values, Output>): ReactElement {
  const { formatDistance } = useFormatters();
  const { field, fieldState } = useController({ control, name });
  const location: LocationChoice | null | undefined = field.value;
  const chosenPosition = location?.site === null ? location.position : null;
  // The initial value and a site from search stay in the list, however far away they are.
  const [savedPosition] = useState(chosenPosition);
  const [pinnedSite, setPinnedSite] = useState(location?.site);
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  const { position } = useDevicePosition();
  const approximatePosition = position && getApproximatePosition(position);
  const isSavedPositionListed = savedPosition !== null && !isEqual(savedPosition, approximatePosition);
  const isSavedPositionChosen = isSavedPositionListed && isEqual(savedPosition, chosenPosition);

  const { data: nearbySites = [] } = useNearbySites(approximatePosition, NEARBY_RADIUS_KM);
  const sites = uniqBy(compact([pinnedSite, suggestedSite, ...nearbySites]), (site) => site.id);
  const { isLocating, locateDevice } = useLocateMe((devicePosition) =>
    field.onChange({ site: null, position: getApproximatePosition(devicePosition) }),
  );

  function selectSearchResult(site: SiteChoice): void {
    setPinnedSite(site);
    setIsSearchOpen(false);
    field.onChange({ site });
  }

  return (
    <FieldGroup label={label} error={fieldState.error?.message} hint={hint}>
      <RowGroup>
        {isSavedPositionListed && (
          <CheckRow
            type="radio"
            icon="map-marker-radius-outline"
            title="Saved position"
            subtitle="Approximate area"
            checked={isSavedPositionChosen}
            disabled={isLocating}
            onPress={() => field.onChange({ site: null, position: savedPosition })}
          />
        )}
        <CheckRow
          type="radio"
          icon="crosshairs-gps"
          title="My current position"
          subtitle={isLocating ? 'Finding you…' : 'Approximate area'}
          checked={chosenPosition !== null && !isSavedPositionChosen}
          disabled={isLocating}
          onPress={() => void locateDevice()}
        />
        {sites.slice(0, LISTED_SITE_COUNT).map((site) => (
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
