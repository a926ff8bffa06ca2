import { canReviewSite } from '@reefcall/core/reviews/review';
import type { Site } from '@reefcall/core/sites/site';
import type { ReactElement } from 'react';

import { useSession } from '../../hooks/useSession';
import { EmptyState } from '../ui/EmptyState';
import { useReviewActions } from './useReviewActions';

interface NoReviewsStateProps {
  site: Site;
  compact?: boolean;
}

export function NoReviewsState({ site, compact }: NoReviewsStateProps): ReactElement {
  const { openReviewForm } = useReviewActions();
  const canReview = canReviewSite(site, useSession().userId);

  return (
    <EmptyState
      compact={compact}
      icon="star-outline"
      accent="warning"
      title="No reviews yet"
      message={
        canReview ? 'Dived here? Tell others what to expect.' : 'Reviews from other divers appear here.'
      }
      action={canReview ? { label: 'Write one', onPress: () => openReviewForm(site.id) } : undefined}
    />
  );
}
