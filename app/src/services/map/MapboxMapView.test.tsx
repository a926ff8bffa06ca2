import { getPinFeatures } from '@reefcall/core/map/pinFeatures';
import { createPin } from '@reefcall/core/map/pins';
import { act, render, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { NativeModules, View } from 'react-native';

import {
  dragPickerPin,
  getNativeProps,
  layOutMap,
  longPressMap,
  moveMapCamera,
  pressPin,
} from '../../../../test/support/map';
import { createLabelLayers, createPinLayers, PIN_CLUSTERING } from '../../theme/mapLayers';
import { getMapTheme } from '../../theme/mapTheme';
import { THEMES } from '../../theme/themes';
import { MapboxMapView } from './MapboxMapView';

const MALTA = { lat: 35.9, lng: 14.4 };
const FIJI = { lat: -17, lng: 179 };

function createSiteSource(onPress = jest.fn()) {
  return {
    id: 'site',
    shape: getPinFeatures([createPin('site', { id: 'cirkewwa', ...MALTA }, 'Cirkewwa')], 'site', 9),
    layers: createPinLayers('site', THEMES.dark),
    clustering: PIN_CLUSTERING,
    onPress,
  };
}

function renderMap(props = {}) {
  return render(
    <MapboxMapView
      accessibilityLabel="Dive map"
      theme={getMapTheme(THEMES.dark)}
      initialCamera={{ center: MALTA, zoom: 9 }}
      sources={[createSiteSource()]}
      {...props}
    />,
  );
}

beforeEach(() => jest.useFakeTimers());

it('uses a flat Mercator camera, which the viewport bounds assume', async () => {
  renderMap();
  await layOutMap();

  expect(getNativeProps('RNMBXMapView')).toMatchObject([
    { projection: 'mercator', rotateEnabled: false, pitchEnabled: false },
  ]);
});

it('attaches every layer to its source', async () => {
  renderMap();
  await layOutMap();

  const layers = [...getNativeProps('RNMBXCircleLayer'), ...getNativeProps('RNMBXSymbolLayer')];

  expect(layers).toMatchObject(createSiteSource().layers.map(({ id }) => ({ id, sourceID: 'site' })));
});

it('clusters by the sum of the count property', async () => {
  renderMap();
  await layOutMap();

  const sumOfCounts = [
    ['+', ['accumulated'], ['get', 'count']],
    ['get', 'count'],
  ];
  expect(getNativeProps('RNMBXShapeSource')).toMatchObject([
    { cluster: 1, clusterProperties: { count: sumOfCounts } },
  ]);
});

it('shows labels from zoom 12', async () => {
  renderMap({ sources: [{ ...createSiteSource(), layers: createLabelLayers(THEMES.dark) }] });
  await layOutMap();

  expect(getNativeProps('RNMBXSymbolLayer')).toMatchObject([{ minZoomLevel: 12 }]);
});

it('keeps the logo and attribution above bottomInset', async () => {
  renderMap({ bottomInset: 260 });
  await layOutMap();

  const [{ logoPosition, attributionPosition }] = getNativeProps('RNMBXMapView');

  expect(Math.min(logoPosition.bottom, attributionPosition.bottom)).toBeGreaterThan(260);
});

it('reports only the last camera of a gesture', async () => {
  const onCameraChange = jest.fn();
  renderMap({ onCameraChange });

  await moveMapCamera(MALTA, 10);
  await moveMapCamera(FIJI, 11);
  jest.advanceTimersByTime(1000);

  expect(onCameraChange.mock.calls).toEqual([[{ center: FIJI, zoom: 11 }]]);
});

it('reports no camera after it unmounts', async () => {
  const onCameraChange = jest.fn();
  const { unmount } = renderMap({ onCameraChange });

  await moveMapCamera(FIJI, 11);
  unmount();
  jest.advanceTimersByTime(1000);

  expect(onCameraChange).not.toHaveBeenCalled();
});

it('sends moveCamera to the native camera', async () => {
  const ref = createRef();
  const onCameraChange = jest.fn();
  renderMap({ ref, onCameraChange });
  await layOutMap();

  ref.current.moveCamera({ center: FIJI, zoom: 8 });

  await waitFor(() => expect(onCameraChange).toHaveBeenCalledWith({ center: FIJI, zoom: 8 }));
});

it('moves at once when isAnimated is false', async () => {
  const ref = createRef();
  renderMap({ ref });
  await layOutMap();

  ref.current.moveCamera({ center: FIJI, zoom: 8 }, { isAnimated: false });

  expect(NativeModules.RNMBXCameraModule.updateCameraStop.mock.lastCall[1]).toMatchObject({
    mode: 'None',
    duration: 0,
  });
});

it('starts at a camera that was requested before the first layout', async () => {
  const ref = createRef();
  renderMap({ ref });

  act(() => ref.current.moveCamera({ center: FIJI, zoom: 8 }));
  await layOutMap();

  expect(getNativeProps('RNMBXCamera')[0].defaultStop).toEqual({
    centerCoordinate: expect.stringContaining('[179,-17]'),
    zoom: 8,
  });
});

it('wraps the longitude of a long press on a repeated copy of the world', async () => {
  const onLongPress = jest.fn();
  renderMap({ onLongPress });

  await longPressMap({ lat: -17, lng: 181 });

  expect(onLongPress).toHaveBeenCalledWith({ lat: -17, lng: -179 });
});

it('passes pressed features to their source', async () => {
  const onPress = jest.fn();
  renderMap({ sources: [createSiteSource(onPress)] });
  await layOutMap();

  await pressPin('site', { label: 'Cirkewwa' });

  expect(onPress.mock.calls[0][0]).toMatchObject([{ properties: { id: 'cirkewwa' } }]);
});

it('reports where the draggable pin is dropped', async () => {
  const onDragEnd = jest.fn();
  renderMap({
    accessibilityLabel: 'Position map',
    draggablePin: { position: MALTA, element: <View />, onDragEnd },
  });

  await dragPickerPin(FIJI);

  expect(onDragEnd).toHaveBeenCalledWith(FIJI);
});
