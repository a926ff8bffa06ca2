import type { Position } from '@reefcall/core/geo/position';
import { toCoordinates } from '@reefcall/core/map/coordinates';
import { getPinFeatures, type PinProperties } from '@reefcall/core/map/pinFeatures';
import { layOutPins } from '@reefcall/core/map/pinLayout';
import { type Pin, PIN_KINDS, type PinKind } from '@reefcall/core/map/pins';
import { round } from 'es-toolkit';
import type { Feature, FeatureCollection } from 'geojson';
import { useMemo } from 'react';

import type { MapSource } from '../../services/map/mapView';
import { useMapStore } from '../../stores/mapStore';
import {
  createDevicePositionLayers,
  createHaloLayers,
  createLabelLayers,
  createPinLayers,
  PIN_CLUSTERING,
} from '../../theme/mapLayers';
import type { AppTheme } from '../../theme/themes';
import { useAppTheme } from '../../theme/useAppTheme';

export type PinPressHandler = (kind: PinKind, pin: PinProperties) => void;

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

/** Returns one clustered source for each kind of pin, above the sources that take no press. */
export function useMapSources(
  areaPins: Pin[],
  devicePosition: Position | null,
  onPinPress: PinPressHandler,
): MapSource[] {
  const theme = useAppTheme();
  const zoom = useMapStore((state) => round(state.camera.zoom, 1));

  return useMemo(() => {
    const pins = layOutPins(areaPins, zoom);
    const getShape = (kind: PinKind): FeatureCollection =>
      getPinFeatures(pins.filter((pin) => pin.kind === kind));
    const createPinSource = (kind: PinKind): MapSource => ({
      id: kind,
      shape: getShape(kind),
      layers: createPinLayers(kind, theme),
      clustering: PIN_CLUSTERING,
      onPress: ([feature]) => onPinPress(kind, feature?.properties as PinProperties),
    });
    return [
      {
        id: 'halo',
        shape: getShape('beacon'),
        layers: createHaloLayers('beacon', theme),
        clustering: PIN_CLUSTERING,
      },
      createDeviceSource(devicePosition, theme),
      { id: 'label', shape: getPinFeatures(pins), layers: createLabelLayers(theme) },
      ...PIN_KINDS.map(createPinSource),
    ];
  }, [areaPins, devicePosition, onPinPress, theme, zoom]);
}
