import { canReviewSite, type Review } from '@reefcall/core/reviews/review';
import type { Site } from '@reefcall/core/sites/site';
import { pick } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';

import { RemovedBanner } from '../../components/RemovedBanner';
import { EmptyState } from '../../components/ui/EmptyState';
import { FormFallbackScreen } from '../../components/ui/FormFallbackScreen';
import { ResourceFallback } from '../../components/ui/ResourceFallback';
import { useOwnReview } from '../../hooks/useReviews';
import { useSession } from '../../hooks/useSession';
import { useSite } from '../../hooks/useSites';
import type { StackScreenProps } from '../../navigation/routeTypes';
import { ReviewForm, type ReviewSubject } from './ReviewForm';

/** Returns null when the user cannot review `site`. An existing review stays editable after its site is deleted. */
function getSubject(site: Site | null, review: Review | null, userId: string | null): ReviewSubject | null {
  if (site !== null && userId !== null && canReviewSite(site, userId)) {
    return { userId, siteId: site.id, siteName: site.name, lat: site.lat, lng: site.lng };
  }
  return review && pick(review, ['userId', 'siteId', 'siteName', 'lat', 'lng']);
}

function renderWithoutForm(content: ReactNode): ReactElement {
  return <FormFallbackScreen title="Review">{content}</FormFallbackScreen>;
}

export function ReviewFormScreen({ route }: StackScreenProps<'ReviewForm'>): ReactElement {
  const { userId } = useSession();
  const site = useSite(route.params.siteId);
  const review = useOwnReview(route.params.siteId);

  if (site.data === undefined) return renderWithoutForm(<ResourceFallback resource={site} />);
  if (review.data === undefined) return renderWithoutForm(<ResourceFallback resource={review} />);
  if (review.data?.hidden) return renderWithoutForm(<RemovedBanner />);

  const subject = getSubject(site.data, review.data, userId);
  if (subject === null) {
    const reason =
      site.data?.createdBy === userId
        ? 'You added it, so its reviews come from other divers.'
        : 'It is no longer on the map.';
    return renderWithoutForm(
      <EmptyState
        icon="star-off-outline"
        accent="neutral"
        title="You can’t review this site"
        message={reason}
      />,
    );
  }
  return <ReviewForm subject={subject} initialReview={review.data} />;
}
