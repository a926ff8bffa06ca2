import type { ReactElement } from 'react';

import { useOwnActiveBeacon } from '../../hooks/useBeacons';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useOpenContent } from '../../hooks/useOpenContent';
import { useOpenDropBeacon } from '../../hooks/useOpenDropBeacon';
import { Button } from '../ui/Button';

/** The map's main action. While the user has an active Beacon, it opens that Beacon instead. */
export function DropBeaconButton(): ReactElement {
  const beacon = useOwnActiveBeacon();
  const openDropBeacon = useOpenDropBeacon();
  const openContent = useOpenContent();
  const { formatTime } = useFormatters();
  const isNarrow = useIsNarrowScreen();

  if (beacon === null) {
    return (
      <Button
        requiresConnection
        variant="beacon"
        icon={isNarrow ? undefined : 'access-point'}
        label="Drop Beacon"
        onPress={openDropBeacon}
      />
    );
  }

  const joinerCount = beacon.joinerIds.length;
  const detail = joinerCount > 0 ? `${joinerCount} in` : formatTime(beacon.plannedAt, beacon.timeZone);
  return (
    <Button
      variant="beacon"
      label={isNarrow ? 'Your Beacon' : `Your Beacon · ${detail}`}
      onPress={() => openContent({ type: 'beacon', id: beacon.id })}
    />
  );
}
