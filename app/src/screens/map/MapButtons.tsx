import type { Position } from '@reefcall/core/geo/position';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { DropBeaconButton } from '../../components/beacons/DropBeaconButton';
import { RoundIconButton } from '../../components/ui/RoundIconButton';
import { useLocateMe } from '../../hooks/useLocateMe';
import { SPACING } from '../../theme/spacing';
import { useAddSite } from './useAddSite';
import type { MapLayout } from './useMapLayout';

interface MapButtonsProps {
  layout: MapLayout;
  /** The distance from the top of the map to the top of the list. */
  sheetTop: SharedValue<number>;
  /** Where a new site starts. */
  center: Position;
  onLocated: (position: Position) => void;
}

/** Sits on the top edge of the list, up to the list's resting height. */
export function MapButtons({ layout, sheetTop, center, onLocated }: MapButtonsProps): ReactElement {
  const { isLocating, locateDevice } = useLocateMe(onLocated);
  const addSite = useAddSite();
  const mapHeight = layout.size.height;
  const [, restingHeight] = layout.sheetHeights;
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -Math.min(mapHeight - sheetTop.get(), restingHeight) }],
  }));

  return (
    <Animated.View style={[styles.column, offsetStyle]}>
      <RoundIconButton
        icon="map-marker-plus-outline"
        iconColor="primary"
        accessibilityLabel="Add a site"
        onPress={() => addSite(center)}
      />
      <View style={styles.row}>
        <DropBeaconButton />
        <RoundIconButton
          icon="crosshairs-gps"
          iconColor="primary"
          accessibilityLabel="Locate me"
          loading={isLocating}
          onPress={() => void locateDevice()}
        />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    right: SPACING.md,
    bottom: SPACING.md,
    alignItems: 'flex-end',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, pointerEvents: 'box-none' },
});
