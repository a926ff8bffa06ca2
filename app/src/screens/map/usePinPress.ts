import { listAreaItems } from '@reefcall/core/map/areaContents';
import type { Bounds } from '@reefcall/core/map/bounds';
import type { MapItem } from '@reefcall/core/map/mapItem';
import type { PinProperties } from '@reefcall/core/map/pinFeatures';
import { MAX_ZOOM } from '@reefcall/core/map/viewport';
import { useCallback, useState } from 'react';

import { useOpenContent } from '../../hooks/useOpenContent';
import { useMapStore } from '../../stores/mapStore';
import type { PinPressHandler } from './useMapSources';

interface PinPress {
  onPinPress: PinPressHandler;
  /** The contents of a pressed cluster that no zoom can split. Empty when there is none. */
  clusterItems: MapItem[];
  closeCluster: () => void;
}

function listClusterItems(items: MapItem[], cluster: PinProperties): MapItem[] {
  return listAreaItems(items, cluster, { lat: cluster.north, lng: cluster.west });
}

function canSplitCluster({ west, south, east, north }: PinProperties): boolean {
  return (west < east || south < north) && Math.round(useMapStore.getState().camera.zoom) < MAX_ZOOM;
}

/** A pin opens its screen and a cluster zooms in. A cluster at one position lists what is there. */
export function usePinPress(items: MapItem[], zoomInto: (bounds: Bounds) => void): PinPress {
  const openContent = useOpenContent();
  const [openCluster, setOpenCluster] = useState<PinProperties | null>(null);

  const onPinPress = useCallback<PinPressHandler>(
    (kind, pin) => {
      if (pin.id !== undefined) {
        openContent({ type: kind, id: pin.id });
        return;
      }
      const loadedCount = listClusterItems(items, pin).filter((item) => item.kind === kind).length;
      if (canSplitCluster(pin) || loadedCount < pin.count) zoomInto(pin);
      else setOpenCluster(pin);
    },
    [items, openContent, zoomInto],
  );

  return {
    onPinPress,
    clusterItems: openCluster ? listClusterItems(items, openCluster) : [],
    closeCluster: () => setOpenCluster(null),
  };
}
