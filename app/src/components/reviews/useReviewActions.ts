import { useNavigation } from '@react-navigation/native';
import type { Review } from '@reefcall/core/reviews/review';

import { useGatedWrite } from '../../hooks/useGatedWrite';
import { useDeleteReview } from '../../hooks/useReviews';
import { useWriteGate } from '../../hooks/useWriteGate';

interface ReviewActions {
  /** Opens the user's review of the site, or an empty form when there is none. */
  openReviewForm: (siteId: string) => void;
  deleteReview: (review: Review) => void;
}

export function useReviewActions(): ReviewActions {
  const navigation = useNavigation();
  const { runGatedAction } = useWriteGate();
  const runGatedWrite = useGatedWrite();
  const deletion = useDeleteReview();

  return {
    openReviewForm: (siteId) =>
      runGatedAction({
        reason: 'review this site',
        onAllowed: () => navigation.navigate('ReviewForm', { siteId }),
      }),
    deleteReview: (review) =>
      runGatedWrite({
        reason: 'delete your review',
        confirmation: {
          title: 'Delete your review?',
          message: `Your review of ${review.siteName} will be deleted. This can’t be undone.`,
          confirmLabel: 'Delete',
          isDestructive: true,
        },
        sendRequest: () => deletion.mutateAsync(review.id),
        successMessage: 'Review deleted',
      }),
  };
}
