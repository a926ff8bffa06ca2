import type { Position } from '@reefcall/core/geo/position';
import type { Bounds } from '@reefcall/core/map/bounds';
import type { MapContents } from '@reefcall/core/map/mapContents';
import { impactAsync } from 'expo-haptics';
import { memo, type ReactElement, type Ref, useState } from 'react';

import { PositionPin } from '../../components/map/PositionPin';
import { ThemedMap } from '../../components/map/ThemedMap';
import type { MapViewHandle } from '../../services/map/mapView';
import { setMapCamera, useMapStore } from '../../stores/mapStore';
import { AddSiteSheet } from './AddSiteSheet';
import { ClusterSheet } from './ClusterSheet';
import { useMapSources } from './useMapSources';
import { usePinPress } from './usePinPress';

interface DiveMapProps {
  ref: Ref<MapViewHandle>;
  contents: MapContents;
  devicePosition: Position | null;
  bottomInset: number;
  onZoomInto: (bounds: Bounds) => void;
}

/** The pins, and the sheets that a press opens. A pan inside the loaded cells does not render it. */
export const DiveMap = memo(function DiveMap({
  ref,
  contents,
  devicePosition,
  bottomInset,
  onZoomInto,
}: DiveMapProps): ReactElement {
  const [initialCamera] = useState(() => useMapStore.getState().camera);
  const [pressedPosition, setPressedPosition] = useState<Position | null>(null);
  const { onPinPress, clusterItems, closeCluster } = usePinPress(contents.items, onZoomInto);
  const sources = useMapSources(contents.pins, devicePosition, onPinPress);

  function handleLongPress(position: Position): void {
    void impactAsync();
    setPressedPosition(position);
  }

  return (
    <>
      <ThemedMap
        ref={ref}
        accessibilityLabel="Dive map"
        initialCamera={initialCamera}
        sources={sources}
        bottomInset={bottomInset}
        draggablePin={
          pressedPosition
            ? { position: pressedPosition, element: <PositionPin />, onDragEnd: setPressedPosition }
            : undefined
        }
        onCameraChange={setMapCamera}
        onLongPress={handleLongPress}
      />
      <ClusterSheet items={clusterItems} origin={devicePosition} onDismiss={closeCluster} />
      {pressedPosition && (
        <AddSiteSheet position={pressedPosition} onDismiss={() => setPressedPosition(null)} />
      )}
    </>
  );
});
