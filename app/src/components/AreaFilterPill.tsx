import { useState, type ReactElement } from 'react';

import { useFormatters } from '../hooks/useFormatters';
import type { AreaFilter } from '../stores/areaFilter';
import { AreaFilterForm } from './AreaFilterForm';
import { FilterPill } from './ui/FilterPill';
import { Sheet } from './ui/Sheet';

interface AreaFilterPillProps {
  /** Null is anywhere. */
  value: AreaFilter | null;
  onChange: (value: AreaFilter | null) => void;
}

/** A pill whose sheet chooses anywhere, near the phone or near a searched location. */
export function AreaFilterPill({ value, onChange }: AreaFilterPillProps): ReactElement {
  const { formatDistance } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  function formatLabel(): string {
    if (value === null) return 'Anywhere';
    const radius = formatDistance(value.radiusKm);
    return value.locationName === null ? `Within ${radius}` : `${value.locationName} · ${radius}`;
  }

  return (
    <>
      <FilterPill
        label={formatLabel()}
        icon={value === null ? 'earth' : 'map-marker-outline'}
        selected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} onDismiss={() => setIsOpen(false)} title="Where">
        <AreaFilterForm value={value} onChange={onChange} onDone={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
