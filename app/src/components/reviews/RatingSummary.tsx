import type { SiteRating } from '@reefcall/core/reviews/rating';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../format/text';
import { RADIUS } from '../../theme/radius';
import { SPACING } from '../../theme/spacing';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { StarRow } from './StarRow';

interface RatingSummaryProps {
  rating: SiteRating;
}

/** The average and the distribution of a site's ratings. It renders nothing for an unrated site. */
export function RatingSummary({ rating }: RatingSummaryProps): ReactElement | null {
  const { colors } = useAppTheme();
  const { ratingAvg, ratingCount, ratingDistribution } = rating;
  if (ratingCount === 0) return null;

  const rows = ratingDistribution
    .map((reviewCount, index) => ({ starCount: index + 1, reviewCount }))
    .reverse();
  return (
    <Card style={styles.card}>
      <View style={styles.average}>
        <AppText variant="hero">{ratingAvg.toFixed(1)}</AppText>
        <StarRow rating={ratingAvg} />
        <AppText variant="secondary">{formatCount(ratingCount, 'review')}</AppText>
      </View>
      <View style={styles.distribution}>
        {rows.map(({ starCount, reviewCount }) => (
          <View
            key={starCount}
            accessible
            accessibilityLabel={`${formatCount(starCount, 'star')}: ${formatCount(reviewCount, 'review')}`}
            style={styles.row}
          >
            <AppText variant="caption" color="onSurfaceVariant" style={styles.starCount}>
              {starCount}
            </AppText>
            <View style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
              <View
                style={[
                  styles.bar,
                  { width: `${(reviewCount / ratingCount) * 100}%`, backgroundColor: colors.warning },
                ]}
              />
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xl },
  average: { alignItems: 'center', gap: 2, paddingLeft: SPACING.xs },
  distribution: { flex: 1, gap: 3 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  starCount: { fontVariant: ['tabular-nums'] },
  track: { flex: 1, borderRadius: RADIUS.pill },
  bar: { height: 7, borderRadius: RADIUS.pill },
});
