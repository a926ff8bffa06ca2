import type { Site } from '@reefcall/core/sites/site';
import type { ReactElement } from 'react';

import { BeaconRow } from '../../components/beacons/BeaconRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { useSiteBeacons } from '../../hooks/useBeacons';

interface SiteBeaconsSectionProps {
  site: Site;
}

/** Renders nothing when `site` has no active Beacon. */
export function SiteBeaconsSection({ site }: SiteBeaconsSectionProps): ReactElement | null {
  const beacons = useSiteBeacons(site.id);
  if (beacons.length === 0) return null;

  return (
    <Section title="Who’s diving here">
      <RowGroup>
        {beacons.map((beacon) => (
          <BeaconRow key={beacon.id} beacon={beacon} />
        ))}
      </RowGroup>
    </Section>
  );
}
