import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Badge } from '../../components/ui/Badge';
import { HorizontalScroll } from '../../components/ui/HorizontalScroll';
import { ResourceFallback } from '../../components/ui/ResourceFallback';
import { SkeletonList } from '../../components/ui/SkeletonList';
import { useFeaturedDestinations } from '../../hooks/useFeaturedDestinations';
import { SCREEN_MARGIN, SPACING } from '../../theme/spacing';
import { HERO_CARD_HEIGHT, HeroCard } from './HeroCard';

/** Less than the screen margin, so that the edge of the next card shows. */
const CARD_GAP = SPACING.sm;

export function FeaturedSection(): ReactElement {
  const { navigate } = useNavigation();
  const cardWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const destinations = useFeaturedDestinations();

  if (destinations.data === undefined) {
    return (
      <ResourceFallback
        compact
        resource={destinations}
        skeleton={<SkeletonList count={1} cardHeight={HERO_CARD_HEIGHT} />}
      />
    );
  }
  if (destinations.data.length === 0) {
    return (
      <HeroCard
        coverId="explore"
        title="Where next?"
        subtitle="Find your next dive on the map"
        badge={<Badge label="Explore" icon="compass-outline" />}
        onPress={() => navigate('Tabs', { screen: 'Map' })}
      />
    );
  }

  return (
    <HorizontalScroll gap={CARD_GAP} snapToInterval={cardWidth + CARD_GAP}>
      {destinations.data.map(({ id, title, partnerName, imageUrl, siteId }) => (
        <View key={id} style={{ width: cardWidth }}>
          <HeroCard
            coverId={id}
            title={title}
            subtitle={`With ${partnerName}`}
            imagePath={imageUrl}
            badge={<Badge label="Featured" icon="star" accent="warning" />}
            onPress={siteId === null ? undefined : () => navigate('SiteDetail', { siteId })}
          />
        </View>
      ))}
    </HorizontalScroll>
  );
}
