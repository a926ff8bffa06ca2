import type { ReactElement } from 'react';

import { SiteRow } from '../../components/SiteRow';
import { ResourceList } from '../../components/ui/ResourceList';
import { StackScreen } from '../../components/ui/StackScreen';
import { formatCount, joinDetails } from '../../format/text';
import { usePopularSites } from '../../hooks/useSites';
import { NoSitesState } from './NoSitesState';

export function PopularSitesScreen(): ReactElement {
  const sites = usePopularSites();

  return (
    <StackScreen title="Popular sites">
      <ResourceList
        resource={sites}
        empty={<NoSitesState />}
        renderItem={(site) => (
          <SiteRow
            site={site}
            detail={joinDetails([
              site.region,
              site.ratingCount > 0 && formatCount(site.ratingCount, 'review'),
            ])}
          />
        )}
      />
    </StackScreen>
  );
}
