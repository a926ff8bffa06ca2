import { searchLogbook } from '@reefcall/core/sightings/logbook';
import { getSpeciesName } from '@reefcall/core/sightings/taxon';
import { useState, type ReactElement } from 'react';

import { LogSightingButton } from '../../components/sightings/LogSightingButton';
import { PhotoCard, PhotoGridSkeleton } from '../../components/sightings/PhotoCard';
import { SpeciesSubtitle } from '../../components/sightings/SpeciesSubtitle';
import { EmptyState } from '../../components/ui/EmptyState';
import { ResourceList } from '../../components/ui/ResourceList';
import { SearchField } from '../../components/ui/SearchField';
import { StackScreen } from '../../components/ui/StackScreen';
import { StatRow, StatTile } from '../../components/ui/StatTile';
import { formatCount } from '../../format/text';
import { mapResource } from '../../hooks/query/resource';
import { useLogbook } from '../../hooks/useLogbook';
import { useOpenLogSighting } from '../../hooks/useOpenLogSighting';
import type { StackScreenProps } from '../../navigation/routeTypes';
import { DraftReminder } from './DraftReminder';

export function LogbookScreen({ navigation }: StackScreenProps<'Logbook'>): ReactElement {
  const openLogSighting = useOpenLogSighting();
  const logbook = useLogbook();
  const [searchText, setSearchText] = useState('');
  const isEmpty = logbook.data?.sightingCount === 0;

  const header = (
    <>
      <DraftReminder />
      <StatRow>
        <StatTile label="Species" value={logbook.data?.species.length} />
        <StatTile label="Sightings" singularLabel="Sighting" value={logbook.data?.sightingCount} />
        <StatTile label="Sites" singularLabel="Site" value={logbook.data?.siteCount} />
      </StatRow>
      {!isEmpty && (
        <SearchField value={searchText} onChangeText={setSearchText} placeholder="Search your species" />
      )}
    </>
  );

  const empty = isEmpty ? (
    <EmptyState
      icon="fish"
      title="Start your logbook"
      message="Log what you see on each dive, and watch your species list grow."
      action={{ label: 'Log your first sighting', onPress: openLogSighting }}
    />
  ) : (
    <EmptyState
      icon="magnify"
      accent="neutral"
      title="No species match"
      message="Try another common or scientific name."
      action={{ label: 'Show all species', onPress: () => setSearchText('') }}
    />
  );

  return (
    <StackScreen title="Logbook" actions={<LogSightingButton />}>
      <ResourceList
        resource={mapResource(logbook, (data) => searchLogbook(data, searchText))}
        numColumns={2}
        separator="gap"
        keyExtractor={(species) => species.key}
        header={header}
        skeleton={<PhotoGridSkeleton />}
        empty={empty}
        renderItem={({ key, latestSighting, sightings }) => (
          <PhotoCard
            sighting={latestSighting}
            count={sightings.length}
            accessibilityLabel={`${getSpeciesName(latestSighting)}, ${formatCount(sightings.length, 'sighting')}`}
            onPress={() => navigation.navigate('LogbookSpecies', { speciesKey: key })}
          >
            <SpeciesSubtitle taxon={latestSighting} numberOfLines={1} />
          </PhotoCard>
        )}
      />
    </StackScreen>
  );
}
