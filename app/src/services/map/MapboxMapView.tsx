import { toCoordinates, toPosition } from '@reefcall/core/map/coordinates';
import { type MapCamera, MAX_ZOOM, MIN_ZOOM } from '@reefcall/core/map/viewport';
import {
  BackgroundLayer,
  Camera,
  type CameraStop,
  FillLayer,
  Images,
  type MapState,
  MapView,
  PointAnnotation,
} from '@rnmapbox/maps';
import { debounce } from 'es-toolkit';
import { type ReactElement, useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { MapboxSource } from './MapboxSource';
import { CAMERA_ANIMATION_MS, type MapViewProps } from './mapView';

/** Both styles have a background layer named "land" and a fill layer named "water". */
const DARK_STYLE_URL = 'mapbox://styles/mapbox/dark-v11';
const LIGHT_STYLE_URL = 'mapbox://styles/mapbox/light-v11';
const CAMERA_DEBOUNCE_MS = 120;
const ORNAMENT_MARGIN = 8;
/** The attribution button sits above the logo, which leaves the rest of the bottom edge to the screen. */
const LOGO_HEIGHT = 28;

function toCameraStop({ center, zoom }: MapCamera): CameraStop {
  return { centerCoordinate: toCoordinates(center), zoomLevel: zoom };
}

export function MapboxMapView({
  ref,
  accessibilityLabel,
  theme,
  initialCamera,
  sources,
  isInteractive = true,
  bottomInset = 0,
  draggablePin,
  onCameraChange,
  onPress,
  onLongPress,
}: MapViewProps): ReactElement {
  const cameraRef = useRef<Camera>(null);
  const [defaultStop, setDefaultStop] = useState(() => toCameraStop(initialCamera));
  // `onMapIdle` waits for basemap tiles, so offline it cannot signal that the camera has stopped.
  const handleCameraChanged = useMemo(
    () =>
      debounce(({ properties }: MapState) => {
        onCameraChange?.({ center: toPosition(properties.center), zoom: properties.zoom });
      }, CAMERA_DEBOUNCE_MS),
    [onCameraChange],
  );
  useEffect(() => handleCameraChanged.cancel, [handleCameraChanged]);

  useImperativeHandle(ref, () => ({
    moveCamera: (camera, { isAnimated = true } = {}) => {
      const stop = toCameraStop(camera);
      // `MapView` mounts its children, the camera among them, only after its first layout.
      if (!cameraRef.current) setDefaultStop(stop);
      else
        cameraRef.current.setCamera({
          ...stop,
          animationMode: isAnimated ? 'flyTo' : 'none',
          animationDuration: isAnimated ? CAMERA_ANIMATION_MS : 0,
        });
    },
  }));

  return (
    <MapView
      style={styles.map}
      accessibilityLabel={accessibilityLabel}
      styleURL={theme.isDark ? DARK_STYLE_URL : LIGHT_STYLE_URL}
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      requestDisallowInterceptTouchEvent={isInteractive}
      // Android's SurfaceView ignores rounded corners and screen transitions.
      surfaceView={false}
      scaleBarEnabled={false}
      logoPosition={{ left: ORNAMENT_MARGIN, bottom: bottomInset + ORNAMENT_MARGIN }}
      attributionPosition={{ left: ORNAMENT_MARGIN, bottom: bottomInset + ORNAMENT_MARGIN + LOGO_HEIGHT }}
      onCameraChanged={handleCameraChanged}
      onPress={({ geometry }) => onPress?.(toPosition(geometry.coordinates))}
      onLongPress={({ geometry }) => onLongPress?.(toPosition(geometry.coordinates))}
    >
      <Camera ref={cameraRef} defaultSettings={defaultStop} minZoomLevel={MIN_ZOOM} maxZoomLevel={MAX_ZOOM} />
      <Images images={theme.images} />
      <BackgroundLayer id="land" existing style={{ backgroundColor: theme.landColor }} />
      <FillLayer id="water" existing style={{ fillColor: theme.waterColor }} />
      {sources.map((source) => (
        <MapboxSource key={source.id} source={source} />
      ))}
      {draggablePin && (
        <PointAnnotation
          id="draggable-pin"
          coordinate={toCoordinates(draggablePin.position)}
          anchor={{ x: 0.5, y: 1 }}
          draggable
          onDragEnd={({ geometry }) => draggablePin.onDragEnd(toPosition(geometry.coordinates))}
        >
          {draggablePin.element}
        </PointAnnotation>
      )}
    </MapView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
