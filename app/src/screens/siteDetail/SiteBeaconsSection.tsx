import { isBeaconActive } from '@reefcall/core/beacons/beacon';
import type { Site } from '@reefcall/core/sites/site';
import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';

import { BeaconRow } from '../../components/beacons/BeaconRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useMapActivity } from '../../hooks/useMapActivity';

interface SiteBeaconsSectionProps {
  site: Site;
}

/** The active Beacons at `site`, the earliest dive first. Renders nothing when there are none. */
export function SiteBeaconsSection({ site }: SiteBeaconsSectionProps): ReactElement | null {
  const { documents } = useMapActivity('beacons', [site.geohash]);
  const currentTime = useCurrentTime(documents.map((beacon) => beacon.expiresAt));
  const beacons = documents.filter(
    (beacon) => beacon.siteId === site.id && isBeaconActive(beacon, currentTime),
  );

  if (beacons.length === 0) return null;

  return (
    <Section title="Who’s diving here">
      <RowGroup>
        {sortBy(beacons, ['plannedAt']).map((beacon) => (
          <BeaconRow key={beacon.id} beacon={beacon} />
        ))}
      </RowGroup>
    </Section>
  );
}
