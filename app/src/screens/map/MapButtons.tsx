import type { Position } from '@reefcall/core/geo/position';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { DropBeaconButton } from '../../components/beacons/DropBeaconButton';
import { RoundIconButton } from '../../components/ui/RoundIconButton';
import { useLocateMe } from '../../hooks/useLocateMe';
import { SPACING } from '../../theme/spacing';
import type { MapLayout } from './useMapLayout';

interface MapButtonsProps {
  layout: MapLayout;
  /** The distance from the top of the map to the top of the list. */
  sheetTop: SharedValue<number>;
  onLocated: (position: Position) => void;
}

const MAPBOX_LOGO_CLEARANCE = 98;

/** Sits on the top edge of the list, up to the list's resting height. */
export function MapButtons({ layout, sheetTop, onLocated }: MapButtonsProps): ReactElement {
  const { isLocating, locateDevice } = useLocateMe(onLocated);
  const mapHeight = layout.size.height;
  const [, restingHeight] = layout.sheetHeights;
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -Math.min(mapHeight - sheetTop.get(), restingHeight) }],
  }));

  return (
    <Animated.View style={[styles.row, offsetStyle]}>
      <View style={styles.beaconButton}>
        <DropBeaconButton />
      </View>
      <RoundIconButton
        icon="crosshairs-gps"
        iconColor="primary"
        accessibilityLabel="Locate me"
        loading={isLocating}
        onPress={() => void locateDevice()}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: MAPBOX_LOGO_CLEARANCE,
    right: SPACING.lg,
    bottom: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  beaconButton: { maxWidth: '100%' },
});
