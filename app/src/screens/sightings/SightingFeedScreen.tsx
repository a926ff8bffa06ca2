import type { ReactElement } from 'react';

import { LogSightingButton } from '../../components/sightings/LogSightingButton';
import { NoSightingsState } from '../../components/sightings/NoSightingsState';
import { PhotoGridSkeleton } from '../../components/sightings/PhotoCard';
import { ResourceList } from '../../components/ui/ResourceList';
import { StackScreen } from '../../components/ui/StackScreen';
import { useSightingFeed } from '../../hooks/useSightings';
import type { StackScreenProps } from '../../navigation/routeTypes';
import { SightingCard } from './SightingCard';

export function SightingFeedScreen({ route }: StackScreenProps<'SightingFeed'>): ReactElement {
  const filter = route.params ?? {};
  const sightings = useSightingFeed(filter);

  return (
    <StackScreen title="Sightings" actions={!filter.userId && <LogSightingButton siteId={filter.siteId} />}>
      <ResourceList
        resource={sightings}
        numColumns={2}
        separator="gap"
        skeleton={<PhotoGridSkeleton />}
        empty={<NoSightingsState {...filter} />}
        renderItem={(sighting) => <SightingCard sighting={sighting} />}
      />
    </StackScreen>
  );
}
