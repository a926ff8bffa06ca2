import type { Position } from '@reefcall/core/geo/position';
import type { MapItem } from '@reefcall/core/map/mapItem';
import { memo, type ReactElement } from 'react';

import { BeaconRow } from '../../components/beacons/BeaconRow';
import { EventRow } from '../../components/events/EventRow';
import { SiteRow } from '../../components/SiteRow';

type MapItemRowProps = MapItem & {
  origin: Position | null;
  /** A site's current conditions. */
  conditions?: string;
};

/** Memoised, so that a pan renders only the rows that it adds. */
export const MapItemRow = memo(function MapItemRow({
  kind,
  document,
  origin,
  conditions,
}: MapItemRowProps): ReactElement {
  switch (kind) {
    case 'site':
      return <SiteRow site={document} origin={origin} detail={conditions} />;
    case 'beacon':
      return <BeaconRow beacon={document} origin={origin} />;
    case 'event':
      return <EventRow event={document} origin={origin} />;
  }
});
