import type { GroupFields } from '@reefcall/core/groups/groupSchemas';
import { compact, uniq } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { PickerField } from '../../components/form/PickerField';
import { LocationSearch } from '../../components/LocationSearch';
import { ListRow } from '../../components/ui/ListRow';
import { Sheet } from '../../components/ui/Sheet';
import { getCountryName } from '../../format/regionText';
import type { GeocodingResult } from '../../services/geocoding/geocodingService';

interface HomeAreaFieldProps {
  control: Control<GroupFields>;
}

/** "Dahab, Egypt" for Dahab in the region "South Sinai, Egypt". */
function formatHomeAreaName({ name, region }: GeocodingResult): string {
  return uniq(compact([name, getCountryName(region)])).join(', ');
}

export function HomeAreaField({ control }: HomeAreaFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'homeArea' });
  const [isOpen, setIsOpen] = useState(false);

  function selectHomeArea(homeArea: GroupFields['homeArea']): void {
    field.onChange(homeArea);
    setIsOpen(false);
  }

  return (
    <>
      <PickerField
        label="Home area (optional)"
        text={field.value?.name ?? null}
        placeholder="Worldwide"
        icon="map-marker-outline"
        hint="Divers find the group when they look near this place."
        error={fieldState.error && 'Choose another place'}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title="Home area" onDismiss={() => setIsOpen(false)}>
        <LocationSearch
          autoFocus
          placeholder="Search for a town, island or region"
          onSelectLocation={(location) =>
            selectHomeArea({ name: formatHomeAreaName(location), lat: location.lat, lng: location.lng })
          }
        >
          <ListRow
            title="Worldwide"
            subtitle="The group has no home area"
            icon="earth"
            trailing={null}
            onPress={() => selectHomeArea(null)}
          />
        </LocationSearch>
      </Sheet>
    </>
  );
}
