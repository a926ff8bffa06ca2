import type { Position } from '@reefcall/core/geo/position';
import { toCoordinates } from '@reefcall/core/map/coordinates';
import type { MapContents } from '@reefcall/core/map/mapItems';
import { getPinFeatures, type PinProperties } from '@reefcall/core/map/pinFeatures';
import {
  capPins,
  createClusterPin,
  createPin,
  type Pin,
  PIN_KINDS,
  type PinKind,
} from '@reefcall/core/map/pins';
import type { Feature } from 'geojson';
import { useMemo } from 'react';

import type { MapSource } from '../../services/map/mapView';
import { useMapStore } from '../../stores/mapStore';
import { createDevicePositionLayers, createPinLayers, PIN_CLUSTERING } from '../../theme/mapLayers';
import type { AppTheme } from '../../theme/themes';
import { useAppTheme } from '../../theme/useAppTheme';

export type PinPressHandler = (kind: PinKind, pin: PinProperties) => void;

function createPins({ sites, clusters, beacons, events }: MapContents): Pin[] {
  return capPins([
    ...sites.map((site) => createPin('site', site, site.name)),
    ...clusters.map((cluster) => createClusterPin('site', cluster)),
    ...events.map((event) => createPin('event', event, event.title)),
    ...beacons.map((beacon) => createPin('beacon', beacon, 'Beacon')),
  ]);
}

function createDeviceSource(position: Position | null, theme: AppTheme): MapSource {
  const features: Feature[] = position
    ? [{ type: 'Feature', properties: {}, geometry: { type: 'Point', coordinates: toCoordinates(position) } }]
    : [];
  return {
    id: 'device',
    shape: { type: 'FeatureCollection', features },
    layers: createDevicePositionLayers(theme),
  };
}

/** Returns the phone's own position, and above it one clustered source for each kind of pin. */
export function useMapSources(
  contents: MapContents,
  devicePosition: Position | null,
  onPinPress: PinPressHandler,
): MapSource[] {
  const theme = useAppTheme();
  // The map clusters at whole zoom levels.
  const zoom = useMapStore((state) => Math.floor(state.camera.zoom));

  return useMemo(() => {
    const pins = createPins(contents);
    const createPinSource = (kind: PinKind): MapSource => ({
      id: kind,
      shape: getPinFeatures(pins, kind, zoom),
      layers: createPinLayers(kind, theme),
      clustering: PIN_CLUSTERING,
      onPress: ([feature]) => onPinPress(kind, feature?.properties as PinProperties),
    });
    return [createDeviceSource(devicePosition, theme), ...PIN_KINDS.map(createPinSource)];
  }, [contents, devicePosition, onPinPress, theme, zoom]);
}
