import type { Position } from '@reefcall/core/geo/position';
import { isEqual } from 'es-toolkit';
import { type ReactElement, useEffect, useRef } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useLocateMe } from '../../hooks/useLocateMe';
import type { MapSource, MapViewHandle } from '../../services/map/mapView';
import { RADIUS } from '../../theme/radius';
import { SPACING } from '../../theme/spacing';
import { useAppTheme } from '../../theme/useAppTheme';
import { RoundIconButton } from '../ui/RoundIconButton';
import { PositionPin } from './PositionPin';
import { ThemedMap } from './ThemedMap';

interface PositionPickerProps {
  position: Position;
  onChange: (position: Position) => void;
  initialZoom?: number;
  style?: StyleProp<ViewStyle>;
}

const PICKER_ZOOM = 12;
const NO_SOURCES: MapSource[] = [];

/** A map whose pin moves by a drag, a tap or the phone's position. It follows any other change of `position`. */
export function PositionPicker({
  position,
  onChange,
  initialZoom = PICKER_ZOOM,
  style,
}: PositionPickerProps): ReactElement {
  const { lat, lng } = position;
  const { colors } = useAppTheme();
  const { isLocating, locateDevice } = useLocateMe(onChange);
  const mapRef = useRef<MapViewHandle>(null);
  const visiblePositionRef = useRef({ lat, lng });

  function handlePick(pickedPosition: Position): void {
    visiblePositionRef.current = pickedPosition;
    onChange(pickedPosition);
  }

  useEffect(() => {
    if (isEqual(visiblePositionRef.current, { lat, lng })) return;
    visiblePositionRef.current = { lat, lng };
    mapRef.current?.moveCamera({ center: { lat, lng }, zoom: PICKER_ZOOM });
  }, [lat, lng]);

  return (
    <View
      style={[styles.frame, { borderColor: colors.outlineVariant, backgroundColor: colors.mapWater }, style]}
    >
      <ThemedMap
        ref={mapRef}
        accessibilityLabel="Position map"
        initialCamera={{ center: { lat, lng }, zoom: initialZoom }}
        sources={NO_SOURCES}
        draggablePin={{ position, element: <PositionPin />, onDragEnd: handlePick }}
        onPress={handlePick}
      />
      <View style={styles.locateButton}>
        <RoundIconButton
          icon="crosshairs-gps"
          iconColor="primary"
          accessibilityLabel="Move the pin to my position"
          loading={isLocating}
          onPress={() => void locateDevice()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 220, borderRadius: RADIUS.card, borderWidth: 1, overflow: 'hidden' },
  locateButton: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm },
});
