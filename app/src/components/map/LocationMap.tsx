import type { Position } from '@reefcall/core/geo/position';
import { getBoundsAround } from '@reefcall/core/map/bounds';
import { getPinFeatures } from '@reefcall/core/map/pinFeatures';
import { createPin, type PinKind } from '@reefcall/core/map/pins';
import { getCameraForBounds, type ViewSize } from '@reefcall/core/map/viewport';
import { circle } from '@turf/circle';
import { type ReactElement, useMemo, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { MapSource } from '../../services/map/mapView';
import { createHaloLayers, createPinLayers, createRadiusLayers } from '../../theme/mapLayers';
import { SPACING } from '../../theme/spacing';
import { useAppTheme } from '../../theme/useAppTheme';
import { ThemedMap } from './ThemedMap';

interface LocationMapProps {
  position: Position;
  kind: PinKind;
  /** Draws a circle around the pin and fits the camera to it. */
  radiusKm?: number;
  /** The heights, in points, of whatever covers the top and the bottom of the map. */
  topInset?: number;
  bottomInset?: number;
  style?: StyleProp<ViewStyle>;
}

const LOCATION_ZOOM = 10;

/** A fixed map of one position. */
export function LocationMap({
  position: { lat, lng },
  kind,
  radiusKm = 0,
  topInset = 0,
  bottomInset = 0,
  style,
}: LocationMapProps): ReactElement {
  const theme = useAppTheme();
  const [size, setSize] = useState<ViewSize | null>(null);
  const padding = { top: topInset + SPACING.md, bottom: bottomInset + SPACING.md, horizontal: SPACING.md };
  const camera =
    size &&
    getCameraForBounds(getBoundsAround({ lat, lng }, radiusKm), size, padding, { maxZoom: LOCATION_ZOOM });

  const sources = useMemo((): MapSource[] => {
    const pin = createPin(kind, { id: kind, lat, lng }, '');
    const circles = radiusKm > 0 ? [circle([lng, lat], radiusKm)] : [];
    return [
      {
        id: 'radius',
        shape: { type: 'FeatureCollection', features: circles },
        layers: createRadiusLayers(kind, theme),
      },
      {
        id: 'location',
        shape: getPinFeatures([pin]),
        layers: [...createHaloLayers(kind, theme), ...createPinLayers(kind, theme)],
      },
    ];
  }, [kind, lat, lng, radiusKm, theme]);

  return (
    <View
      style={[styles.frame, { backgroundColor: theme.colors.mapWater }, style]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {camera && (
        <ThemedMap
          key={JSON.stringify(camera)}
          accessibilityLabel="Location map"
          initialCamera={camera}
          sources={sources}
          isInteractive={false}
          bottomInset={bottomInset}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 180, overflow: 'hidden' },
});
