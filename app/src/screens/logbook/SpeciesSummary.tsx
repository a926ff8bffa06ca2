import { countDistinctSites, type LogbookSpecies } from '@reefcall/core/sightings/logbook';
import { isNotNil } from 'es-toolkit';
import type { ReactElement } from 'react';

import { SpeciesHeading } from '../../components/sightings/SpeciesHeading';
import { StatRow, StatTile } from '../../components/ui/StatTile';
import { useFormatters } from '../../hooks/useFormatters';

interface SpeciesSummaryProps {
  species: LogbookSpecies;
}

export function SpeciesSummary({
  species: { latestSighting, sightings },
}: SpeciesSummaryProps): ReactElement {
  const { formatLength } = useFormatters();
  const depthsM = sightings.map((sighting) => sighting.depthM).filter(isNotNil);

  return (
    <>
      <SpeciesHeading taxon={latestSighting} />
      <StatRow>
        <StatTile label="Sightings" singularLabel="Sighting" value={sightings.length} />
        <StatTile label="Sites" singularLabel="Site" value={countDistinctSites(sightings)} />
        {depthsM.length > 0 && <StatTile label="Deepest" value={formatLength(Math.max(...depthsM))} />}
      </StatRow>
    </>
  );
}
