import { canReviewSite } from '@reefcall/core/reviews/review';
import { useQueryClient } from '@tanstack/react-query';
import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RemovedBanner } from '../../components/RemovedBanner';
import { SightingRail } from '../../components/sightings/SightingRail';
import { HeroScreen } from '../../components/ui/HeroScreen';
import { ResourceView } from '../../components/ui/ResourceView';
import { useCachedMapDocument } from '../../hooks/useCachedMapDocument';
import { useSiteReviews } from '../../hooks/useReviews';
import { useSession } from '../../hooks/useSession';
import { useSite } from '../../hooks/useSites';
import type { StackScreenProps } from '../../navigation/routeTypes';
import { SPACING } from '../../theme/spacing';
import { AboutSection } from './AboutSection';
import { ConditionsSection } from './conditions/ConditionsSection';
import { NearbyEventsSection } from './NearbyEventsSection';
import { PREVIEW_REVIEW_COUNT, ReviewsSection } from './ReviewsSection';
import { SiteActionBar } from './SiteActionBar';
import { SiteBeaconsSection } from './SiteBeaconsSection';
import { SiteHeaderActions } from './SiteHeaderActions';
import { SiteHero } from './SiteHero';
import { SitePlaceholder } from './SitePlaceholder';

export function SiteDetailScreen({ route }: StackScreenProps<'SiteDetail'>): ReactElement {
  const { siteId } = route.params;
  const queryClient = useQueryClient();
  const { userId } = useSession();
  const resource = useSite(siteId);
  // Requested beside the site, not after it, because the authors' profiles take another round trip.
  const latestReviews = useSiteReviews(siteId, PREVIEW_REVIEW_COUNT);
  const cachedSummary = useCachedMapDocument('site', siteId);
  // The first render omits the sections below the fold, so the transition starts without waiting for them.
  const isMounted = useDeferredValue(true, false);

  const site = resource.data;
  const summary = site === undefined ? cachedSummary : site;
  const isHidden = site?.hidden === true;

  function refetchSiteQueries(): Promise<void> {
    return queryClient.refetchQueries({
      type: 'active',
      predicate: ({ queryKey }) => queryKey.includes(siteId),
    });
  }

  return (
    <HeroScreen
      coverId={siteId}
      palette="site"
      title={summary?.name}
      hero={summary && <SiteHero site={summary} />}
      actions={site && !isHidden && <SiteHeaderActions site={site} />}
      footer={
        summary &&
        !isHidden && <SiteActionBar siteId={siteId} canReview={!site || canReviewSite(site, userId)} />
      }
      onRefresh={refetchSiteQueries}
    >
      {site === undefined ? (
        <SitePlaceholder site={resource} />
      ) : (
        <ResourceView resource={resource}>
          {(loadedSite) => (
            <View style={styles.sections}>
              {isHidden ? <RemovedBanner /> : <ConditionsSection site={loadedSite} />}
              {isMounted && (
                <>
                  <SiteBeaconsSection site={loadedSite} />
                  <AboutSection site={loadedSite} />
                  <ReviewsSection site={loadedSite} latestReviews={latestReviews} />
                  <SightingRail siteId={siteId} />
                  <NearbyEventsSection site={loadedSite} />
                </>
              )}
            </View>
          )}
        </ResourceView>
      )}
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.xxl },
});
