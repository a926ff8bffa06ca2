import type { Review } from '@reefcall/core/reviews/review';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '../../format/text';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenContent } from '../../hooks/useOpenContent';
import { SPACING } from '../../theme/spacing';
import { ExpandableText } from '../ExpandableText';
import { RemovedBanner } from '../RemovedBanner';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { UserRow } from '../UserRow';
import { getDifficultyLabel } from './difficultyLabels';
import { ReviewMenu } from './ReviewMenu';
import { StarRow } from './StarRow';

interface ReviewCardProps {
  review: Review;
  /** What the first row names and opens. */
  heading: 'author' | 'site';
}

export const REVIEW_SKELETON_HEIGHT = 152;

export const ReviewCard = memo(function ReviewCard({ review, heading }: ReviewCardProps): ReactElement {
  const { formatDate, formatLength } = useFormatters();
  const openContent = useOpenContent();
  const subtitle = `Dived ${formatDate(review.diveDate, 'withYear', 'UTC')}`;

  return (
    <Card testID={`review-${review.id}`} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.heading}>
          {heading === 'author' ? (
            <UserRow userId={review.userId} subtitle={subtitle} trailing={null} />
          ) : (
            <ListRow
              leading={<IconTile icon="diving-scuba-flag" />}
              title={review.siteName}
              subtitle={subtitle}
              trailing={null}
              onPress={() => openContent({ type: 'site', id: review.siteId })}
            />
          )}
        </View>
        {!review.hidden && <ReviewMenu review={review} />}
      </View>
      <View style={styles.body}>
        {review.hidden && <RemovedBanner />}
        <View style={styles.scores}>
          <StarRow rating={review.rating} />
          <AppText variant="secondary">
            {joinDetails([
              getDifficultyLabel(review.difficulty),
              review.visibilityM !== null && `Visibility ${formatLength(review.visibilityM)}`,
            ])}
          </AppText>
        </View>
        <ExpandableText text={review.text} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingTop: 3 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  heading: { flex: 1 },
  body: { gap: SPACING.sm },
  scores: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});
