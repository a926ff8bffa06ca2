import { formatPosition } from '@reefcall/core/geo/coordinateText';
import { TEXT_LIMITS } from '@reefcall/core/limits';
import type { Site } from '@reefcall/core/sites/site';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { FormSegmentedField } from '../../../components/form/FormSegmentedField';
import { FormTextField } from '../../../components/form/FormTextField';
import { PickerField } from '../../../components/form/PickerField';
import { LocationSearch } from '../../../components/LocationSearch';
import { PositionPicker } from '../../../components/map/PositionPicker';
import { AppText } from '../../../components/ui/AppText';
import { Sheet } from '../../../components/ui/Sheet';
import type { GeocodingResult } from '../../../services/geocoding/geocodingService';
import type { EventFieldProps } from './eventFormValues';

const KIND_OPTIONS = [
  { value: 'site', label: 'Dive site', icon: 'diving-scuba-flag' },
  { value: 'venue', label: 'Other venue', icon: 'map-marker-outline' },
] as const;

function SiteField({ form: { control, setValue } }: EventFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'location.siteId' });
  const siteName = useWatch({ control, name: 'location.siteName' });
  const [isSearching, setIsSearching] = useState(false);

  function selectSite(site: Site): void {
    setValue('location.siteName', site.name);
    field.onChange(site.id);
    setIsSearching(false);
  }

  return (
    <>
      <PickerField
        label="Site"
        icon="magnify"
        placeholder="Search dive sites"
        text={siteName}
        error={fieldState.invalid ? 'Choose a dive site' : undefined}
        onPress={() => setIsSearching(true)}
      />
      <Sheet title="Choose a site" visible={isSearching} onDismiss={() => setIsSearching(false)}>
        <LocationSearch autoFocus placeholder="Search dive sites" onSelectSite={selectSite}>
          <AppText variant="secondary">Type any word of the site’s name.</AppText>
        </LocationSearch>
      </Sheet>
    </>
  );
}

function VenueFields({ form: { control } }: EventFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'location.position' });
  const [isSearching, setIsSearching] = useState(false);

  function selectLocation({ lat, lng }: GeocodingResult): void {
    field.onChange({ lat, lng });
    setIsSearching(false);
  }

  return (
    <>
      <FormTextField
        control={control}
        name="location.name"
        type="name"
        label="Venue name"
        maxLength={TEXT_LIMITS.locationName.max}
      />
      <PickerField
        label="Position"
        icon="magnify"
        placeholder="Search for the nearest town"
        text={field.value && formatPosition(field.value)}
        hint={field.value ? 'Tap the map to move the pin to the meeting point.' : undefined}
        error={fieldState.invalid ? 'Choose where the venue is' : undefined}
        onPress={() => setIsSearching(true)}
      />
      {field.value && <PositionPicker position={field.value} onChange={field.onChange} />}
      <Sheet title="Find the venue" visible={isSearching} onDismiss={() => setIsSearching(false)}>
        <LocationSearch autoFocus placeholder="Search for a town" onSelectLocation={selectLocation}>
          <AppText variant="secondary">Find the nearest town first. You can then move the pin.</AppText>
        </LocationSearch>
      </Sheet>
    </>
  );
}

export function LocationFields({ form }: EventFieldProps): ReactElement {
  const kind = useWatch({ control: form.control, name: 'location.kind' });
  return (
    <>
      <FormSegmentedField control={form.control} name="location.kind" label="Where" options={KIND_OPTIONS} />
      {kind === 'site' ? <SiteField form={form} /> : <VenueFields form={form} />}
    </>
  );
}
