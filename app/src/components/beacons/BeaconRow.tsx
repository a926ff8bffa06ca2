import type { Beacon } from '@reefcall/core/beacons/beacon';
import { getDistanceKm, type Position } from '@reefcall/core/geo/position';
import type { ReactElement } from 'react';

import { formatBeaconTitle } from '../../format/beaconText';
import { joinDetails } from '../../format/text';
import { useVisibleJoinerIds } from '../../hooks/useBeacons';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenContent } from '../../hooks/useOpenContent';
import { useUserDisplay } from '../../hooks/useProfiles';
import { useSession } from '../../hooks/useSession';
import { Badge } from '../ui/Badge';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

interface BeaconRowProps {
  beacon: Beacon;
  /** The row shows the distance from here. */
  origin?: Position | null;
}

/** The row of an active Beacon. It opens the Beacon's screen. */
export function BeaconRow({ beacon, origin }: BeaconRowProps): ReactElement {
  const formatters = useFormatters();
  const currentTime = useCurrentTime();
  const openContent = useOpenContent();
  const { userId } = useSession();
  const author = useUserDisplay(beacon.userId);
  const joinerCount = useVisibleJoinerIds(beacon).length;
  const authorName = beacon.userId === userId ? null : author.displayName;

  return (
    <ListRow
      title={formatBeaconTitle(formatters, beacon, authorName, currentTime)}
      subtitle={joinDetails([
        beacon.siteId === null ? 'Approximate area' : beacon.locationName,
        origin && formatters.formatDistance(getDistanceKm(origin, beacon)),
        joinerCount > 0 && `${joinerCount} ${joinerCount === 1 ? 'is' : 'are'} in`,
      ])}
      leading={<IconTile icon="access-point" accent="beacon" />}
      trailing={<Badge label="Live" accent="beacon" />}
      onPress={() => openContent({ type: 'beacon', id: beacon.id })}
    />
  );
}
