import type { ReactElement } from 'react';

import { ResourceFallback } from '../../components/ui/ResourceFallback';
import { ScreenScroll } from '../../components/ui/ScreenScroll';
import { Skeleton } from '../../components/ui/Skeleton';
import { SkeletonList } from '../../components/ui/SkeletonList';
import { StackScreen } from '../../components/ui/StackScreen';
import { useBeacon } from '../../hooks/useBeacons';
import type { StackScreenProps } from '../../navigation/routeTypes';
import { BeaconView } from './BeaconView';

const SKELETON = (
  <>
    <Skeleton height={260} />
    <SkeletonList count={3} />
  </>
);

export function BeaconDetailScreen({ route }: StackScreenProps<'BeaconDetail'>): ReactElement {
  const beacon = useBeacon(route.params.beaconId);
  if (beacon.data) return <BeaconView beacon={beacon.data} />;

  return (
    <StackScreen title="Beacon">
      <ScreenScroll>
        <ResourceFallback resource={beacon} skeleton={SKELETON} />
      </ScreenScroll>
    </StackScreen>
  );
}
