import { useNavigation } from '@react-navigation/native';
import type { Review } from '@reefcall/core/reviews/review';

import { useFeedback } from '../../hooks/useFeedback';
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
  const { requestConfirmation, showError, showSuccess } = useFeedback();
  const deletion = useDeleteReview();

  async function confirmDeletion(review: Review): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete your review?',
      message: `Your review of ${review.siteName} will be deleted. This can’t be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deletion.mutateAsync(review.id);
    showSuccess('Review deleted');
  }

  return {
    openReviewForm: (siteId) =>
      runGatedAction({
        reason: 'review this site',
        onAllowed: () => navigation.navigate('ReviewForm', { siteId }),
      }),
    deleteReview: (review) =>
      runGatedAction({
        reason: 'delete your review',
        onAllowed: () => void confirmDeletion(review).catch(showError),
      }),
  };
}
