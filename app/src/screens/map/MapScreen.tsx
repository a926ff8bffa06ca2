import type { Position } from '@reefcall/core/geo/position';
import { countAreaPins, listAreaItems } from '@reefcall/core/map/areaContents';
import { containsPosition } from '@reefcall/core/map/bounds';
import { getPaddedCenter, getViewportBounds } from '@reefcall/core/map/viewport';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { useDevicePosition } from '../../hooks/useDevicePosition';
import { useOpenSiteForm } from '../../hooks/useOpenSiteForm';
import type { TabScreenProps } from '../../navigation/routeTypes';
import type { CameraOptions, MapViewHandle } from '../../services/map/mapView';
import { useMapStore } from '../../stores/mapStore';
import { AreaList } from './AreaList';
import { AreaSheet } from './AreaSheet';
import { DiveMap } from './DiveMap';
import { MapButtons } from './MapButtons';
import { MapHeader } from './MapHeader';
import { MapStatus } from './MapStatus';
import { useMapCamera } from './useMapCamera';
import { useMapContents } from './useMapContents';
import { RESTING_SHEET_INDEX, useMapLayout } from './useMapLayout';

/** Shows about the 30 km that a Beacon reaches. */
const LOCATE_ZOOM = 9;
const ZOOM_STEP = 2;

export function MapScreen({ route }: TabScreenProps<'Map'>): ReactElement {
  const layout = useMapLayout();
  const mapRef = useRef<MapViewHandle>(null);
  const { showPosition, zoomInto } = useMapCamera(mapRef, layout);
  const { position: devicePosition } = useDevicePosition();
  const openSiteForm = useOpenSiteForm();
  const [sheetIndex, setSheetIndex] = useState(RESTING_SHEET_INDEX);
  const [collapsedHeight, restingHeight] = layout.sheetHeights;
  const sheetTop = useSharedValue(0);

  const camera = useMapStore((state) => state.camera);
  const bounds = getViewportBounds(camera, layout.size);
  const center = getPaddedCenter(camera, layout.padding);
  const { contents, resource } = useMapContents(bounds);

  function revealPosition(position: Position, zoom?: number, options?: CameraOptions): void {
    setSheetIndex((index) => Math.min(index, RESTING_SHEET_INDEX));
    showPosition(position, zoom, options);
  }

  function jumpToPosition(position: Position, zoom?: number): void {
    revealPosition(position, zoom, { isAnimated: false });
  }

  const focus = route.params?.focus;
  const [previousFocus, setPreviousFocus] = useState(focus);
  // A new focus remounts the sheet, which resets its height and the list's scroll offset.
  const [sheetKey, setSheetKey] = useState(0);
  if (focus !== previousFocus) {
    setPreviousFocus(focus);
    setSheetKey(sheetKey + 1);
    setSheetIndex(RESTING_SHEET_INDEX);
  }

  const showFocus = useEffectEvent(showPosition);
  useEffect(() => {
    if (focus) showFocus(focus, focus.zoom, { isAnimated: false });
  }, [focus]);

  return (
    <View testID="map-screen" style={styles.screen} onLayout={layout.onLayout}>
      <DiveMap
        ref={mapRef}
        contents={contents}
        devicePosition={devicePosition}
        bottomInset={sheetIndex < RESTING_SHEET_INDEX ? collapsedHeight : restingHeight}
        onZoomInto={zoomInto}
      />
      <MapButtons
        layout={layout}
        sheetTop={sheetTop}
        onLocated={(position) => revealPosition(position, LOCATE_ZOOM)}
      />
      <AreaSheet
        key={sheetKey}
        counts={countAreaPins(contents.pins, bounds)}
        heights={layout.sheetHeights}
        index={sheetIndex}
        onIndexChange={setSheetIndex}
        sheetTop={sheetTop}
      >
        <AreaList
          items={listAreaItems(contents.items, bounds, center)}
          resource={resource}
          hasUnlistedItems={contents.pins.some((pin) => pin.id === null && containsPosition(bounds, pin))}
          origin={devicePosition}
          onZoomOut={() => revealPosition(center, camera.zoom - ZOOM_STEP)}
        />
      </AreaSheet>
      <MapHeader onSelectPosition={jumpToPosition} onAddSite={() => openSiteForm(center)}>
        <MapStatus resource={resource} />
      </MapHeader>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
});
