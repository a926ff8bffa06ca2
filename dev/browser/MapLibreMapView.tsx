import 'maplibre-gl/dist/maplibre-gl.css';

import {
  CAMERA_ANIMATION_MS,
  type DraggablePin,
  type MapSource,
  type MapTheme,
  type MapViewProps,
  TAP_AREA_SIZE,
} from '@reefcall/app/src/services/map/mapView';
import { toCoordinates, toPosition } from '@reefcall/core/map/coordinates';
import { MAX_ZOOM, MIN_ZOOM } from '@reefcall/core/map/viewport';
import { Asset } from 'expo-asset';
import { Map as MapLibreMap, type MapMouseEvent, Marker, Point } from 'maplibre-gl';
import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { StyleSheet, Text, View } from 'react-native';

import { createBasemapLayers, LAND_SOURCE_ID, LAND_URL } from './offlineBasemap';
import { toStyleSpecification } from './styleSpecification';

const IMAGE_SCALE = 3;

function applyStyle(map: MapLibreMap, theme: MapTheme, sources: MapSource[]): void {
  const style = toStyleSpecification(sources);
  map.setStyle({
    ...style,
    sources: { [LAND_SOURCE_ID]: { type: 'geojson', data: LAND_URL, maxzoom: 10 }, ...style.sources },
    layers: [...createBasemapLayers(theme), ...style.layers],
  });
}

async function addImages(map: MapLibreMap, images: MapTheme['images']): Promise<void> {
  const additions = Object.entries(images).map(async ([name, image]) => {
    const { data } = await map.loadImage(Asset.fromModule(image).uri.replace('.png', `@${IMAGE_SCALE}x.png`));
    // A removed map has no style.
    if (map.style) map.addImage(name, data, { pixelRatio: IMAGE_SCALE });
  });
  await Promise.all(additions);
}

function DraggableMarker({ map, pin }: { map: MapLibreMap; pin: DraggablePin }): ReactElement {
  const [marker] = useState(
    () => new Marker({ element: document.createElement('div'), anchor: 'bottom', draggable: true }),
  );
  const handleDragEnd = useEffectEvent(() => pin.onDragEnd(toPosition(marker.getLngLat().toArray())));
  const { lat, lng } = pin.position;

  useEffect(() => {
    const subscription = marker.setLngLat({ lat, lng }).addTo(map).on('dragend', handleDragEnd);
    return () => {
      subscription.unsubscribe();
      marker.remove();
    };
  }, [map, marker, lat, lng]);

  return createPortal(pin.element, marker.getElement());
}

/** The browser preview's map. A right click is its long press. */
export function MapLibreMapView({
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
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<MapLibreMap>(null);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);

  const handleClick = useEffectEvent(({ target, point, lngLat }: MapMouseEvent) => {
    const margin = new Point(TAP_AREA_SIZE / 2, TAP_AREA_SIZE / 2);
    const features = target.queryRenderedFeatures([point.sub(margin), point.add(margin)]);
    const getFeatures = ({ id }: MapSource): typeof features =>
      features.filter(({ source }) => source === id);
    const pressedSource = sources.findLast((source) => source.onPress && getFeatures(source).length > 0);
    if (pressedSource) pressedSource.onPress?.(getFeatures(pressedSource));
    else onPress?.(toPosition(lngLat.toArray()));
  });
  const handleContextMenu = useEffectEvent(({ lngLat }: MapMouseEvent) =>
    onLongPress?.(toPosition(lngLat.toArray())),
  );
  const handleMoveEnd = useEffectEvent((map: MapLibreMap) =>
    onCameraChange?.({ center: toPosition(map.getCenter().toArray()), zoom: map.getZoom() }),
  );
  const createMap = useEffectEvent((container: HTMLElement) => {
    const map = new MapLibreMap({
      container,
      style: { version: 8, sources: {}, layers: [] },
      center: toCoordinates(initialCamera.center),
      zoom: initialCamera.zoom,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      maxPitch: 0,
      dragRotate: false,
      interactive: isInteractive,
      attributionControl: false,
    });
    map.touchZoomRotate.disableRotation();
    void map.once('load', () => addImages(map, theme.images).then(() => setLoadedMap(map)));
    return map;
  });

  useEffect(() => {
    const map = createMap(containerRef.current as HTMLElement);
    mapRef.current = map;
    // Browser tests read the rendered pins through the container element.
    Object.assign(map.getContainer(), { map });
    map.on('render', () => map.getContainer().setAttribute('aria-busy', 'true'));
    map.on('idle', () =>
      map.getContainer().setAttribute('aria-busy', String(!map.getSource(LAND_SOURCE_ID))),
    );
    map.on('click', (event) => handleClick(event));
    map.on('contextmenu', (event) => handleContextMenu(event));
    map.on('moveend', () => handleMoveEnd(map));
    return () => map.remove();
  }, []);

  useEffect(() => {
    if (loadedMap) applyStyle(loadedMap, theme, sources);
  }, [loadedMap, theme, sources]);

  useImperativeHandle(ref, () => ({
    moveCamera: ({ center, zoom }, { isAnimated = true } = {}) =>
      mapRef.current?.flyTo({ center, zoom, animate: isAnimated, duration: CAMERA_ANIMATION_MS }),
  }));

  return (
    <View style={styles.container}>
      <div
        ref={containerRef}
        aria-label={accessibilityLabel}
        aria-busy
        style={{ position: 'absolute', inset: 0 }}
      />
      {loadedMap && draggablePin && <DraggableMarker map={loadedMap} pin={draggablePin} />}
      <Text style={[styles.attribution, { bottom: bottomInset, color: theme.labelColor }]}>
        Natural Earth
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  attribution: { position: 'absolute', left: 0, marginHorizontal: 16, marginVertical: 10, fontSize: 10 },
});
