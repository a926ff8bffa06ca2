import { getApproximatePosition, type Position } from '@reefcall/core/geo/position';
import type { UnitSystem } from '@reefcall/core/units/units';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { useFormatters } from '../hooks/useFormatters';
import { useLocateMe } from '../hooks/useLocateMe';
import type { AreaFilter } from '../stores/areaFilter';
import { FieldGroup } from './form/FieldGroup';
import { LocationSearch } from './LocationSearch';
import { Button } from './ui/Button';
import { CheckRow } from './ui/CheckRow';
import { FilterPill } from './ui/FilterPill';
import { PillGroup } from './ui/PillGroup';
import { RowGroup } from './ui/RowGroup';

interface AreaFilterFormProps {
  value: AreaFilter | null;
  onChange: (value: AreaFilter | null) => void;
  onDone: () => void;
}

/** The imperial radii read as 15, 30, 60 and 150 miles. */
const RADIUS_OPTIONS: Record<UnitSystem, { radiiKm: number[]; defaultRadiusKm: number }> = {
  metric: { radiiKm: [25, 50, 100, 250], defaultRadiusKm: 100 },
  imperial: { radiiKm: [24, 48, 97, 241], defaultRadiusKm: 97 },
};

export function AreaFilterForm({ value, onChange, onDone }: AreaFilterFormProps): ReactElement {
  const { units, formatDistance } = useFormatters();
  const { radiiKm, defaultRadiusKm } = RADIUS_OPTIONS[units];
  const [selectionCount, setSelectionCount] = useState(0);

  function selectCenter(locationName: string | null, { lat, lng }: Position): void {
    onChange({ locationName, center: { lat, lng }, radiusKm: value?.radiusKm ?? defaultRadiusKm });
    setSelectionCount(selectionCount + 1);
  }

  const { isLocating, locateDevice } = useLocateMe((position) =>
    selectCenter(null, getApproximatePosition(position)),
  );

  return (
    // A new key clears the search text after each selection.
    <LocationSearch
      key={selectionCount}
      placeholder="Search for a destination"
      onSelectLocation={(location) => selectCenter(location.name, location)}
    >
      <RowGroup variant="plain">
        <CheckRow
          type="radio"
          title="Anywhere"
          icon="earth"
          checked={value === null}
          onPress={() => onChange(null)}
        />
        <CheckRow
          type="radio"
          title="Near me"
          {...(isLocating ? { leading: <ActivityIndicator size={22} /> } : { icon: 'crosshairs-gps' })}
          disabled={isLocating}
          checked={value?.locationName === null}
          onPress={() => void locateDevice()}
        />
        {value?.locationName ? (
          <CheckRow
            checked
            type="radio"
            title={`Near ${value.locationName}`}
            icon="map-marker-outline"
            onPress={onDone}
          />
        ) : null}
      </RowGroup>
      {value !== null && (
        <FieldGroup label="Within">
          <PillGroup>
            {radiiKm.map((radiusKm) => (
              <FilterPill
                key={radiusKm}
                label={formatDistance(radiusKm)}
                selected={value.radiusKm === radiusKm}
                onPress={() => onChange({ ...value, radiusKm })}
              />
            ))}
          </PillGroup>
        </FieldGroup>
      )}
      <Button label="Done" onPress={onDone} />
    </LocationSearch>
  );
}
