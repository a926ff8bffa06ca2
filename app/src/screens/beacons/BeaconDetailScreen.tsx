import type { ReactElement } from 'react';

import { ResourceFallback } from '../../components/ui/ResourceFallback';
import { ScreenScroll } from '../../components/ui/ScreenScroll';
import { Skeleton } from '../../components/ui/Skeleton';
import { SkeletonList } from '../../components/ui/SkeletonList';
import { StackScreen } from '../../components/ui/StackScreen';
import { useBeacon } from '../../hooks/useBeacons';
import { useCachedMapDocument } from '../../hooks/useCachedMapDocument';
import type { StackScreenProps } from '../../navigation/routeTypes';
import { BeaconView } from './BeaconView';

const SKELETON = (
  <>
    <Skeleton height={260} />
    <SkeletonList count={3} />
  </>
);

export function BeaconDetailScreen({ route }: StackScreenProps<'BeaconDetail'>): ReactElement {
  const { beaconId } = route.params;
  const resource = useBeacon(beaconId);
  const cachedBeacon = useCachedMapDocument('beacon', beaconId);
  const beacon = resource.data === undefined ? cachedBeacon : resource.data;
  if (beacon) return <BeaconView beacon={beacon} />;

  return (
    <StackScreen title="Beacon">
      <ScreenScroll>
        <ResourceFallback resource={resource} skeleton={SKELETON} />
      </ScreenScroll>
    </StackScreen>
  );
}
