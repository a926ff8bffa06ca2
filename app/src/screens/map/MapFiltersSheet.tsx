import { EVENT_TYPES } from '@reefcall/core/events/event';
import type { ReactElement } from 'react';

import { EventTypeCheckRow } from '../../components/events/EventTypeCheckRow';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { IconTile } from '../../components/ui/IconTile';
import { RowGroup } from '../../components/ui/RowGroup';
import { Sheet } from '../../components/ui/Sheet';
import { SwitchRow } from '../../components/ui/SwitchRow';
import {
  countActiveFilters,
  resetMapFilters,
  toggleEventType,
  togglePinKind,
  useMapStore,
} from '../../stores/mapStore';
import { PIN_KIND_STYLES } from './pinKindStyles';

interface MapFiltersSheetProps {
  visible: boolean;
  onDismiss: () => void;
}

export function MapFiltersSheet({ visible, onDismiss }: MapFiltersSheetProps): ReactElement {
  const kinds = useMapStore((state) => state.kinds);
  const eventTypes = useMapStore((state) => state.eventTypes);

  return (
    <Sheet visible={visible} onDismiss={onDismiss} title="Filters">
      <RowGroup variant="plain">
        {PIN_KIND_STYLES.map(({ kind, label, icon, accent }) => (
          <SwitchRow
            key={kind}
            title={label}
            leading={<IconTile icon={icon} accent={accent} size={38} />}
            value={kinds.includes(kind)}
            onValueChange={() => togglePinKind(kind)}
          />
        ))}
      </RowGroup>
      {kinds.includes('event') && (
        <>
          <AppText variant="label">Event types</AppText>
          <RowGroup variant="plain">
            {EVENT_TYPES.map((type) => (
              <EventTypeCheckRow
                key={type}
                type={type}
                checked={eventTypes.includes(type)}
                onToggle={toggleEventType}
              />
            ))}
          </RowGroup>
        </>
      )}
      <Button
        label="Show everything"
        variant="outline"
        disabled={countActiveFilters({ kinds, eventTypes }) === 0}
        onPress={resetMapFilters}
      />
    </Sheet>
  );
}
