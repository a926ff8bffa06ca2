import { BEACON_ALERT_RADIUS_KM, isBeaconActive, type Beacon } from '@reefcall/core/beacons/beacon';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ContentMenu } from '../../components/ContentMenu';
import { LocationMap } from '../../components/map/LocationMap';
import { RemovedBanner } from '../../components/RemovedBanner';
import { ShareButton } from '../../components/ShareButton';
import { AppText } from '../../components/ui/AppText';
import { HeaderBar } from '../../components/ui/HeaderBar';
import { OfflineBar } from '../../components/ui/OfflineBar';
import { UserRow } from '../../components/UserRow';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { RADIUS } from '../../theme/radius';
import { SCREEN_MARGIN, SPACING } from '../../theme/spacing';
import { useAppTheme } from '../../theme/useAppTheme';
import { BeaconActions } from './BeaconActions';
import { BeaconHeading } from './BeaconHeading';
import { BeaconJoiners } from './BeaconJoiners';
import { BeaconLocationCard } from './BeaconLocationCard';

interface BeaconViewProps {
  beacon: Beacon;
}

/** The map has a fixed height, because a resize reloads it. The card scrolls in the rest of the screen. */
const CARD_AND_ACTIONS_HEIGHT = 445;
const MIN_MAP_HEIGHT = 230;

export function BeaconView({ beacon }: BeaconViewProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const currentTime = useCurrentTime([beacon.expiresAt]);
  const isActive = !beacon.hidden && isBeaconActive(beacon, currentTime);
  const shareTitle = `A dive ${beacon.siteId === null ? 'in' : 'at'} ${beacon.locationName}`;

  const headerActions = (
    <>
      {isActive && <ShareButton title={shareTitle} link={{ type: 'beacon', id: beacon.id }} />}
      <ContentMenu content={{ targetType: 'beacon', targetId: beacon.id, authorId: beacon.userId }} />
    </>
  );

  return (
    <View style={styles.screen}>
      <View style={styles.header}>
        <HeaderBar actions={headerActions} />
      </View>
      <LocationMap
        kind="beacon"
        position={beacon}
        radiusKm={BEACON_ALERT_RADIUS_KM}
        topInset={insets.top + SPACING.xxl}
        bottomInset={RADIUS.sheet}
        style={{
          height: Math.max(
            MIN_MAP_HEIGHT,
            window.height - insets.bottom - CARD_AND_ACTIONS_HEIGHT + RADIUS.sheet,
          ),
        }}
      />
      <View style={[styles.card, { backgroundColor: colors.surface }]}>
        <OfflineBar />
        <ScrollView contentContainerStyle={styles.cardContent}>
          {beacon.hidden && <RemovedBanner />}
          <View>
            <BeaconHeading beacon={beacon} isActive={isActive} currentTime={currentTime} />
            <UserRow userId={beacon.userId} />
            {beacon.note !== '' && <AppText selectable>{beacon.note}</AppText>}
          </View>
          <BeaconLocationCard beacon={beacon} />
          {isActive && <BeaconJoiners beacon={beacon} />}
        </ScrollView>
      </View>
      <BeaconActions beacon={beacon} isActive={isActive} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  card: {
    flex: 1,
    marginTop: -RADIUS.sheet,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  cardContent: { gap: SPACING.md, padding: SCREEN_MARGIN, paddingBottom: SPACING.xs },
});
