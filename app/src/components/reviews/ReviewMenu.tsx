import type { Review } from '@reefcall/core/reviews/review';
import type { ReactElement } from 'react';

import { useSession } from '../../hooks/useSession';
import { ContentMenu } from '../ContentMenu';
import type { SheetAction } from '../ui/ActionSheet';
import { useReviewActions } from './useReviewActions';

interface ReviewMenuProps {
  review: Review;
}

/** Edit and Delete for the author, and Report for everyone else. */
export function ReviewMenu({ review }: ReviewMenuProps): ReactElement {
  const { userId } = useSession();
  const { openReviewForm, deleteReview } = useReviewActions();
  const authorActions: SheetAction[] = [
    { label: 'Edit review', icon: 'pencil-outline', onPress: () => openReviewForm(review.siteId) },
    {
      label: 'Delete review',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => deleteReview(review),
    },
  ];

  return (
    <ContentMenu
      accessibilityLabel="Review options"
      content={{ targetType: 'review', targetId: review.id, authorId: review.userId }}
      actions={review.userId === userId ? authorActions : []}
    />
  );
}
