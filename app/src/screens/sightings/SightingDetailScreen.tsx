import { getSpeciesName } from '@reefcall/core/sightings/taxon';
import type { ReactElement } from 'react';

import { RemovedBanner } from '../../components/RemovedBanner';
import { ShareButton } from '../../components/ShareButton';
import { SightingMenu } from '../../components/sightings/SightingMenu';
import { SpeciesHeading } from '../../components/sightings/SpeciesHeading';
import { AppText } from '../../components/ui/AppText';
import { ResourceView } from '../../components/ui/ResourceView';
import { ScreenScroll } from '../../components/ui/ScreenScroll';
import { SkeletonList } from '../../components/ui/SkeletonList';
import { StackScreen } from '../../components/ui/StackScreen';
import { useSighting } from '../../hooks/useSightings';
import type { StackScreenProps } from '../../navigation/routeTypes';
import { SightingFacts } from './SightingFacts';
import { SightingPhoto } from './SightingPhoto';

export function SightingDetailScreen({
  navigation,
  route,
}: StackScreenProps<'SightingDetail'>): ReactElement {
  const resource = useSighting(route.params.sightingId);

  const actions = resource.data?.hidden === false && (
    <>
      <ShareButton title={getSpeciesName(resource.data)} link={{ type: 'sighting', id: resource.data.id }} />
      <SightingMenu sighting={resource.data} onDeleted={() => navigation.goBack()} />
    </>
  );

  return (
    <StackScreen title="Sighting" actions={actions}>
      <ScreenScroll>
        <ResourceView resource={resource} skeleton={<SkeletonList count={2} cardHeight={260} />}>
          {(sighting) => (
            <>
              {sighting.hidden && <RemovedBanner />}
              <SightingPhoto
                sighting={sighting}
                onPress={() => navigation.navigate('SightingPhoto', route.params)}
              />
              <SpeciesHeading taxon={sighting} />
              {sighting.note !== '' && <AppText selectable>{sighting.note}</AppText>}
              <SightingFacts sighting={sighting} />
            </>
          )}
        </ResourceView>
      </ScreenScroll>
    </StackScreen>
  );
}
