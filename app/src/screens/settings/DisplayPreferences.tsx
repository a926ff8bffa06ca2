import type { UnitSystem } from '@reefcall/core/units/units';
import type { ReactElement } from 'react';

import { FieldGroup } from '../../components/form/FieldGroup';
import { SegmentedControl, type SegmentOption } from '../../components/ui/SegmentedControl';
import { useFormatters } from '../../hooks/useFormatters';
import { usePreferencesStore, type Preferences } from '../../stores/preferencesStore';

const APPEARANCE_OPTIONS: SegmentOption<Preferences['appearance']>[] = [
  { value: 'system', label: 'System', icon: 'cellphone' },
  { value: 'light', label: 'Light', icon: 'white-balance-sunny' },
  { value: 'dark', label: 'Dark', icon: 'weather-night' },
];

const UNIT_OPTIONS: SegmentOption<Preferences['units']>[] = [
  { value: 'system', label: 'Automatic' },
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
];

const UNIT_HINTS: Record<UnitSystem, string> = {
  metric: 'Metres, kilometres and °C',
  imperial: 'Feet, miles and °F',
};

export function DisplayPreferences(): ReactElement {
  const preferences = usePreferencesStore();
  const { units: activeUnits } = useFormatters();

  return (
    <>
      <FieldGroup label="Appearance">
        <SegmentedControl
          accessibilityLabel="Appearance"
          options={APPEARANCE_OPTIONS}
          value={preferences.appearance}
          onChange={(appearance) => usePreferencesStore.setState({ appearance })}
        />
      </FieldGroup>
      <FieldGroup label="Units" hint={UNIT_HINTS[activeUnits]}>
        <SegmentedControl
          accessibilityLabel="Units"
          options={UNIT_OPTIONS}
          value={preferences.units}
          onChange={(units) => usePreferencesStore.setState({ units })}
        />
      </FieldGroup>
    </>
  );
}
