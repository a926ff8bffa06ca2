import type { Position } from '@reefcall/core/geo/position';
import { toCoordinates, toPosition } from '@reefcall/core/map/coordinates';
import type { PinProperties } from '@reefcall/core/map/pinFeatures';
import type { PinKind } from '@reefcall/core/map/pins';
import { MapView } from '@rnmapbox/maps';
import { act, screen, waitFor } from '@testing-library/react-native';
import type { Feature, Point } from 'geojson';
import { NativeModules } from 'react-native';

// These helpers simulate Mapbox's native side: they read the props of its host components and send them
// native events, so the app's adapter and the library's own JavaScript both run.

const MAIN_MAP = 'Dive map';
const PICKER_MAP = 'Position map';
const MAP_LAYOUT = { x: 0, y: 0, width: 390, height: 760 };

function getMapView(label: string) {
  const mapView = screen
    .UNSAFE_getAllByType(MapView)
    .findLast(({ props }) => props.accessibilityLabel === label);
  if (!mapView) throw new Error(`No map has accessibilityLabel="${label}"`);
  return mapView;
}

/** Returns the props of the native components of `type`, such as "RNMBXShapeSource". */
export function getNativeProps(type: string, label = MAIN_MAP) {
  return getMapView(label)
    .findAll((node) => node.type === type)
    .map(({ props }) => props);
}

function createNativeEvent(payload: object) {
  return { nativeEvent: { payload } };
}

function createPointEvent(position: Position) {
  return createNativeEvent({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: toCoordinates(position) },
  });
}

function emitCameraChange(center: Position, zoom: number, label: string) {
  const [nativeMap] = getNativeProps('RNMBXMapView', label);
  nativeMap.onCameraChanged(createNativeEvent({ properties: { center: toCoordinates(center), zoom } }));
}

/** Makes each camera command end at once, with a camera event on the map that sent it. */
function simulateCameraCommands() {
  // The test renderer has no native view handles, and a camera command needs one.
  const findNodeHandle = jest.fn((_view: unknown) => 1);
  jest.spyOn(require('react-native'), 'findNodeHandle', 'get').mockReturnValue(findNodeHandle);
  NativeModules.RNMBXCameraModule.updateCameraStop.mockImplementation(
    (_handle, { centerCoordinate, zoom }) => {
      const [cameraView] = findNodeHandle.mock.lastCall;
      const { props } = screen
        .UNSAFE_getAllByType(MapView)
        .find((mapView) => mapView.findAll(({ instance }) => instance === cameraView).length > 0);
      emitCameraChange(
        toPosition(JSON.parse(centerCoordinate).geometry.coordinates),
        zoom,
        props.accessibilityLabel,
      );
    },
  );
}

/** Waits for a map and lays it out, which mounts its pins. From then on the app can move its camera. */
export async function layOutMap(label = MAIN_MAP) {
  simulateCameraCommands();
  const mapView = await waitFor(() => getMapView(label));
  const containers = [screen.queryByTestId('map-screen'), mapView.find(({ props }) => props.onLayout)];
  act(() =>
    containers.forEach((container) => container?.props.onLayout({ nativeEvent: { layout: MAP_LAYOUT } })),
  );
}

/** Pans and zooms the Map tab, as a gesture does. */
export async function moveMapCamera(center: Position, zoom = 12) {
  await layOutMap();
  emitCameraChange(center, zoom, MAIN_MAP);
}

export async function longPressMap(position: Position) {
  await layOutMap();
  act(() => getNativeProps('RNMBXMapView')[0].onLongPress(createPointEvent(position)));
}

function getPinSource(kind: PinKind) {
  const source = getNativeProps('RNMBXShapeSource').find(({ id }) => id === kind);
  if (!source) throw new Error(`The map has no source with id="${kind}". Call layOutMap first.`);
  return source;
}

function getPinFeatures(kind: PinKind): Feature<Point, PinProperties>[] {
  return JSON.parse(getPinSource(kind).shape).features;
}

/** Returns the pins and clusters that the Map tab gives Mapbox. A cluster has no `id`. */
export function listPins(kind: PinKind) {
  return getPinFeatures(kind).map(({ properties }) => properties);
}

/** Waits until the pins of `kind` are exactly those of `documents`. */
export function waitForPins(kind: PinKind, documents: { id: string }[]) {
  const getSortedIds = (items: { id?: string }[]) => items.map(({ id }) => id).sort();
  return waitFor(() => expect(getSortedIds(listPins(kind))).toEqual(getSortedIds(documents)));
}

/** Waits for a pin with the `expected` properties, such as `{ id }` or `{ label }`, and presses it. */
export async function pressPin(kind: PinKind, expected: Partial<PinProperties>) {
  const matcher = expect.objectContaining(expected);
  await waitFor(() => expect(listPins(kind)).toContainEqual(matcher));
  const features = getPinFeatures(kind).filter(({ properties }) => matcher.asymmetricMatch(properties));
  act(() => getPinSource(kind).onMapboxShapeSourcePress(createNativeEvent({ features })));
}

/** Drags the pin of a `PositionPicker`. */
export async function dragPickerPin(position: Position) {
  await layOutMap(PICKER_MAP);
  const [annotation] = getNativeProps('RNMBXPointAnnotation', PICKER_MAP);
  act(() => annotation.onMapboxPointAnnotationDragEnd(createPointEvent(position)));
}
