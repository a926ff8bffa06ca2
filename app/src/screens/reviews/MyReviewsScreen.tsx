import type { ReactElement } from 'react';

import { REVIEW_SKELETON_HEIGHT, ReviewCard } from '../../components/reviews/ReviewCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { ResourceList } from '../../components/ui/ResourceList';
import { SkeletonList } from '../../components/ui/SkeletonList';
import { StackScreen } from '../../components/ui/StackScreen';
import { useOwnReviews } from '../../hooks/useReviews';
import type { StackScreenProps } from '../../navigation/routeTypes';

export function MyReviewsScreen({ navigation }: StackScreenProps<'MyReviews'>): ReactElement {
  const reviews = useOwnReviews();

  return (
    <StackScreen title="My reviews">
      <ResourceList
        resource={reviews}
        separator="gap"
        renderItem={(review) => <ReviewCard review={review} heading="site" />}
        skeleton={<SkeletonList cardHeight={REVIEW_SKELETON_HEIGHT} />}
        empty={
          <EmptyState
            icon="star-outline"
            accent="warning"
            title="No reviews yet"
            message="Open a site that you have dived and tell others what to expect."
            action={{ label: 'Find a site', onPress: () => navigation.popTo('Tabs', { screen: 'Map' }) }}
          />
        }
      />
    </StackScreen>
  );
}
