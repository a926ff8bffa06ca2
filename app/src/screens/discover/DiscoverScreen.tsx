import type { CollectionName } from '@reefcall/core/documents/collectionTypes';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { NotificationBell } from '../../components/NotificationBell';
import { SightingRail } from '../../components/sightings/SightingRail';
import { ScreenScroll } from '../../components/ui/ScreenScroll';
import { TabScreen } from '../../components/ui/TabScreen';
import { BoostedEventsSection } from './BoostedEventsSection';
import { FeaturedSection } from './FeaturedSection';
import { PopularSitesSection } from './PopularSitesSection';

const SECTION_COLLECTIONS: CollectionName[] = ['featured', 'events', 'sites', 'sightings'];

export function DiscoverScreen(): ReactElement {
  const queryClient = useQueryClient();

  function refetchSections(): Promise<unknown> {
    return Promise.all(
      SECTION_COLLECTIONS.map((name) => queryClient.refetchQueries({ queryKey: [name], type: 'active' })),
    );
  }

  return (
    <TabScreen title="Discover" actions={<NotificationBell />}>
      <ScreenScroll onRefresh={refetchSections}>
        <FeaturedSection />
        <BoostedEventsSection />
        <PopularSitesSection />
        <SightingRail />
      </ScreenScroll>
    </TabScreen>
  );
}
