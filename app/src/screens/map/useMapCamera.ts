import type { Position } from '@reefcall/core/geo/position';
import { type Bounds, getPointBounds } from '@reefcall/core/map/bounds';
import { getCameraForBounds, MAX_ZOOM, MIN_ZOOM } from '@reefcall/core/map/viewport';
import { clamp } from 'es-toolkit';
import { type RefObject, useMemo } from 'react';

import type { CameraOptions, MapViewHandle } from '../../services/map/mapView';
import { useMapStore } from '../../stores/mapStore';
import type { MapLayout } from './useMapLayout';

export interface MapCameraControls {
  showPosition: (position: Position, zoom?: number, options?: CameraOptions) => void;
  /** Fits the camera to `bounds`, at least one level closer than it is. */
  zoomInto: (bounds: Bounds) => void;
}

/** Close enough to show labels. */
const POSITION_ZOOM = 13;

export function useMapCamera(
  mapRef: RefObject<MapViewHandle | null>,
  { size, padding }: MapLayout,
): MapCameraControls {
  return useMemo(() => {
    function showBounds(bounds: Bounds, minZoom: number, maxZoom: number, options?: CameraOptions): void {
      mapRef.current?.moveCamera(getCameraForBounds(bounds, size, padding, { minZoom, maxZoom }), options);
    }

    function showPosition(position: Position, zoom: number = POSITION_ZOOM, options?: CameraOptions): void {
      const allowedZoom = clamp(zoom, MIN_ZOOM, MAX_ZOOM);
      showBounds(getPointBounds(position), allowedZoom, allowedZoom, options);
    }

    function zoomInto(bounds: Bounds): void {
      showBounds(bounds, Math.min(useMapStore.getState().camera.zoom + 1, MAX_ZOOM), MAX_ZOOM);
    }

    return { showPosition, zoomInto };
  }, [mapRef, size, padding]);
}
