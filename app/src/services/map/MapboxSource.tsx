import { CircleLayer, FillLayer, LineLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import { memo, type ReactElement } from 'react';

import { type MapLayer, type MapSource, TAP_AREA_SIZE } from './mapView';

interface MapboxSourceProps {
  source: MapSource;
}

const HITBOX = { width: TAP_AREA_SIZE, height: TAP_AREA_SIZE };

/** Not a component: `ShapeSource` passes its `sourceID` only to layers that are its direct children. */
function renderLayer(layer: MapLayer): ReactElement {
  const props = { id: layer.id, filter: layer.filter, minZoomLevel: layer.minZoom };
  switch (layer.type) {
    case 'circle':
      return <CircleLayer key={layer.id} {...props} style={{ ...layer.layout, ...layer.paint }} />;
    case 'fill':
      return <FillLayer key={layer.id} {...props} style={{ ...layer.layout, ...layer.paint }} />;
    case 'line':
      return <LineLayer key={layer.id} {...props} style={{ ...layer.layout, ...layer.paint }} />;
    case 'symbol':
      return <SymbolLayer key={layer.id} {...props} style={{ ...layer.layout, ...layer.paint }} />;
  }
}

/** Memoised because `ShapeSource` serialises its whole shape on every render. */
export const MapboxSource = memo(function MapboxSource({ source }: MapboxSourceProps): ReactElement {
  const { id, shape, layers, clustering, onPress } = source;
  return (
    <ShapeSource
      id={id}
      shape={shape}
      cluster={clustering !== undefined}
      clusterRadius={clustering?.radius}
      clusterMaxZoomLevel={clustering?.maxZoom}
      clusterProperties={clustering?.properties}
      hitbox={HITBOX}
      onPress={onPress && (({ features }) => onPress(features))}
    >
      {layers.map(renderLayer)}
    </ShapeSource>
  );
});
