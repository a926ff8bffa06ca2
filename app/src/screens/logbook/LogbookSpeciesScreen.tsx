import type { ReactElement } from 'react';

import { EmptyState } from '../../components/ui/EmptyState';
import { ResourceList } from '../../components/ui/ResourceList';
import { StackScreen } from '../../components/ui/StackScreen';
import { mapResource } from '../../hooks/query/resource';
import { useLogbook } from '../../hooks/useLogbook';
import type { StackScreenProps } from '../../navigation/routeTypes';
import { LogbookEntryRow } from './LogbookEntryRow';
import { SpeciesSummary } from './SpeciesSummary';

export function LogbookSpeciesScreen({
  navigation,
  route,
}: StackScreenProps<'LogbookSpecies'>): ReactElement {
  const logbook = useLogbook();
  const species = logbook.data?.species.find(({ key }) => key === route.params.speciesKey);

  return (
    <StackScreen title="Your sightings">
      <ResourceList
        resource={mapResource(logbook, () => species?.sightings ?? [])}
        header={species && <SpeciesSummary species={species} />}
        renderItem={(sighting) => <LogbookEntryRow sighting={sighting} />}
        empty={
          <EmptyState
            icon="fish"
            accent="neutral"
            title="No sightings left"
            message="This species is no longer in your logbook."
            action={{ label: 'Back to logbook', onPress: () => navigation.goBack() }}
          />
        }
      />
    </StackScreen>
  );
}
