import { isBeaconActive } from '@reefcall/core/beacons/beacon';
import { NO_EVENT_FILTERS, selectListedEvents } from '@reefcall/core/events/eventFilters';
import type { Bounds } from '@reefcall/core/map/bounds';
import { getCoveringCells } from '@reefcall/core/map/cells';
import type { MapContents } from '@reefcall/core/map/mapItems';
import type { PinKind } from '@reefcall/core/map/pins';
import { useMemo } from 'react';

import { combineResources, type Resource } from '../../hooks/query/resource';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useMapActivity } from '../../hooks/useMapActivity';
import { useSiteTiles } from '../../hooks/useSiteTiles';
import { useMapStore } from '../../stores/mapStore';

interface LiveMapContents {
  /** Keeps its identity during a pan that stays inside the same cells. */
  contents: MapContents;
  /** The combined state of all listeners. `contents` holds whatever is known in the meantime. */
  resource: Resource<unknown>;
  isTruncated: boolean;
}

const NO_CELLS: string[] = [];

/** Listens to what the filters allow in the cells that cover `bounds`. */
export function useMapContents(bounds: Bounds): LiveMapContents {
  const kinds = useMapStore((state) => state.kinds);
  const eventTypes = useMapStore((state) => state.eventTypes);
  const cellsKey = getCoveringCells(bounds).join(',');
  const cells = useMemo(() => cellsKey.split(','), [cellsKey]);
  const getCells = (kind: PinKind): string[] => (kinds.includes(kind) ? cells : NO_CELLS);

  const tiles = useSiteTiles(getCells('site'));
  const beacons = useMapActivity('beacons', getCells('beacon'));
  const events = useMapActivity('events', getCells('event'));
  const currentTime = useCurrentTime(beacons.documents.map((beacon) => beacon.expiresAt));

  const contents = useMemo(
    (): MapContents => ({
      sites: tiles.sites,
      clusters: tiles.clusters,
      beacons: beacons.documents.filter((beacon) => isBeaconActive(beacon, currentTime)),
      events: selectListedEvents(
        events.documents.filter((event) => eventTypes.includes(event.type)),
        NO_EVENT_FILTERS,
        currentTime,
      ),
    }),
    [tiles.sites, tiles.clusters, beacons.documents, events.documents, eventTypes, currentTime],
  );

  return {
    contents,
    resource: combineResources([...tiles.resources, ...beacons.resources, ...events.resources]),
    isTruncated: beacons.truncatedRanges.length > 0 || events.truncatedRanges.length > 0,
  };
}
