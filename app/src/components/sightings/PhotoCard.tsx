import type { Sighting } from '@reefcall/core/sightings/sighting';
import { getSpeciesName } from '@reefcall/core/sightings/taxon';
import { range } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COVER_COLORS } from '../../theme/colors';
import { RADIUS } from '../../theme/radius';
import { SPACING } from '../../theme/spacing';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Skeleton } from '../ui/Skeleton';
import { SightingThumbnail } from './SightingThumbnail';

interface PhotoCardProps {
  sighting: Sighting;
  /** Shown over the photo. */
  count?: number;
  accessibilityLabel: string;
  onPress: () => void;
  /** The lines under the species' name. */
  children: ReactNode;
}

const SKELETON_CARD_COUNT = 6;

/** A cell of a two-column grid: a sighting's thumbnail over its species' name. */
export function PhotoCard({ sighting, count, children, ...cardProps }: PhotoCardProps): ReactElement {
  return (
    <Card style={styles.card} {...cardProps}>
      <SightingThumbnail sighting={sighting} style={styles.photo} />
      {count !== undefined && (
        <View style={styles.countBadge}>
          <AppText variant="secondary" style={styles.countText}>{`× ${count}`}</AppText>
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {getSpeciesName(sighting)}
        </AppText>
        {children}
      </View>
    </Card>
  );
}

export function PhotoGridSkeleton(): ReactElement {
  return (
    <View accessible accessibilityLabel="Loading" style={styles.skeletonGrid}>
      {range(SKELETON_CARD_COUNT).map((index) => (
        <Skeleton key={index} height={186} radius={RADIUS.card} style={styles.skeletonCard} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0 },
  photo: { width: '100%', aspectRatio: 4 / 3 },
  countBadge: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: COVER_COLORS.background,
  },
  countText: { color: COVER_COLORS.onSurface, fontWeight: '700' },
  text: { flexGrow: 1, paddingHorizontal: SPACING.md, paddingVertical: 10 },
  skeletonGrid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  skeletonCard: { flexGrow: 1, flexBasis: '40%' },
});
