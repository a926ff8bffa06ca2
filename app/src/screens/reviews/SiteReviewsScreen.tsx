import { canReviewSite } from '@reefcall/core/reviews/review';
import type { ReactElement } from 'react';

import { NoReviewsState } from '../../components/reviews/NoReviewsState';
import { RatingSummary } from '../../components/reviews/RatingSummary';
import { REVIEW_SKELETON_HEIGHT, ReviewCard } from '../../components/reviews/ReviewCard';
import { useReviewActions } from '../../components/reviews/useReviewActions';
import { AppText } from '../../components/ui/AppText';
import { BottomActionBar } from '../../components/ui/BottomActionBar';
import { Button } from '../../components/ui/Button';
import { ResourceList } from '../../components/ui/ResourceList';
import { ResourceView } from '../../components/ui/ResourceView';
import { SkeletonList } from '../../components/ui/SkeletonList';
import { StackScreen } from '../../components/ui/StackScreen';
import { useOwnReview, useSiteReviews } from '../../hooks/useReviews';
import { useSession } from '../../hooks/useSession';
import { useSite } from '../../hooks/useSites';
import type { StackScreenProps } from '../../navigation/routeTypes';

export function SiteReviewsScreen({ route }: StackScreenProps<'SiteReviews'>): ReactElement {
  const { siteId } = route.params;
  const { userId } = useSession();
  const { openReviewForm } = useReviewActions();
  const site = useSite(siteId);
  const reviews = useSiteReviews(siteId);
  const ownReview = useOwnReview(siteId).data;

  const header = site.data && (
    <>
      <AppText variant="heading">{site.data.name}</AppText>
      <RatingSummary rating={site.data} />
    </>
  );
  const footer = site.data && canReviewSite(site.data, userId) && (
    <BottomActionBar>
      <Button
        requiresConnection
        grow
        icon="star-outline"
        label={ownReview ? 'Edit your review' : 'Write a review'}
        onPress={() => openReviewForm(siteId)}
      />
    </BottomActionBar>
  );

  return (
    <StackScreen title="Reviews" footer={footer}>
      <ResourceList
        resource={reviews}
        header={header}
        separator="gap"
        renderItem={(review) => <ReviewCard review={review} heading="author" />}
        skeleton={<SkeletonList cardHeight={REVIEW_SKELETON_HEIGHT} />}
        empty={
          <ResourceView resource={site}>{(loadedSite) => <NoReviewsState site={loadedSite} />}</ResourceView>
        }
      />
    </StackScreen>
  );
}
