import { useNavigation } from '@react-navigation/native';
import type { Review } from '@reefcall/core/reviews/review';
import type { Site } from '@reefcall/core/sites/site';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';

import { NoReviewsState } from '../../components/reviews/NoReviewsState';
import { RatingSummary } from '../../components/reviews/RatingSummary';
import { ReviewCard } from '../../components/reviews/ReviewCard';
import { ResourceView } from '../../components/ui/ResourceView';
import { mapResource, type Resource } from '../../hooks/query/resource';
import { useOwnReview } from '../../hooks/useReviews';
import { useSession } from '../../hooks/useSession';
import { Section } from '../../components/ui/Section';

interface ReviewsSectionProps {
  site: Site;
  latestReviews: Resource<Review[]>;
}

export const PREVIEW_REVIEW_COUNT = 3;

/** The rating, the user's own review and the reviews of the latest dives. */
export function ReviewsSection({ site, latestReviews }: ReviewsSectionProps): ReactElement {
  const navigation = useNavigation();
  const { userId } = useSession();
  const ownReview = useOwnReview(site.id).data;
  const reviews = mapResource(latestReviews, (items) =>
    compact([ownReview, ...items.filter((review) => review.userId !== userId)]).slice(
      0,
      PREVIEW_REVIEW_COUNT,
    ),
  );
  const seeAllAction = {
    label: 'See all',
    accessibilityLabel: 'See all reviews',
    onPress: () => navigation.navigate('SiteReviews', { siteId: site.id }),
  };

  return (
    <Section title="Reviews" action={site.ratingCount > 0 ? seeAllAction : undefined}>
      <RatingSummary rating={site} />
      <ResourceView compact resource={reviews}>
        {(items) =>
          items.length === 0 ? (
            <NoReviewsState compact site={site} />
          ) : (
            items.map((review) => <ReviewCard key={review.id} review={review} heading="author" />)
          )
        }
      </ResourceView>
    </Section>
  );
}
