import { useNavigation } from '@react-navigation/native';
import { getDistanceKm } from '@reefcall/core/geo/position';
import type { Site, SiteSummary } from '@reefcall/core/sites/site';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { RatingLabel } from '../../components/ui/RatingLabel';
import { Touchable } from '../../components/ui/Touchable';
import { formatDepthRange, formatDifficulty, formatEntry, NOT_RECORDED_LABEL } from '../../format/siteLabels';
import { formatCount, joinDetails } from '../../format/text';
import { useDevicePosition } from '../../hooks/useDevicePosition';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { MIN_TARGET_SIZE, SPACING } from '../../theme/spacing';

interface SiteHeroProps {
  /** A summary, until the whole site has loaded. */
  site: SiteSummary & Partial<Site>;
}

/** A longer name would take more than two lines in the hero size. */
const MAX_HERO_NAME_LENGTH = 28;

export function SiteHero({ site }: SiteHeroProps): ReactElement {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowScreen();
  const formatters = useFormatters();
  const { position } = useDevicePosition();
  const { name, region, minDepthM = null, maxDepthM, ratingAvg, ratingCount } = site;
  const factVariant = isNarrow ? 'button' : 'section';
  const facts = [
    { label: 'Depth', text: formatDepthRange(formatters, { minDepthM, maxDepthM }) },
    { label: 'Level', text: formatDifficulty(site.difficulty) },
    { label: 'Entry', text: formatEntry(site.entry) },
  ];

  return (
    <>
      <AppText variant="label">
        {joinDetails([region, position && formatters.formatDistance(getDistanceKm(position, site))])}
      </AppText>
      <AppText variant={name.length > MAX_HERO_NAME_LENGTH ? 'heading' : 'hero'} role="heading">
        {name}
      </AppText>
      <View style={styles.facts}>
        {facts.map(({ label, text }) => (
          <View key={label} accessible style={styles.fact}>
            <AppText variant="label">{label}</AppText>
            <AppText variant={text === NOT_RECORDED_LABEL ? 'body' : factVariant}>{text}</AppText>
          </View>
        ))}
        {ratingCount > 0 && (
          <Touchable
            accessibilityHint="Shows the reviews"
            onPress={() => navigation.navigate('SiteReviews', { siteId: site.id })}
            style={styles.rating}
          >
            <AppText variant="label">{isNarrow ? 'Rating' : formatCount(ratingCount, 'review')}</AppText>
            <RatingLabel rating={ratingAvg} variant={factVariant} starColor="onSurface" />
          </Touchable>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 10,
    rowGap: SPACING.sm,
    paddingTop: SPACING.xs,
  },
  fact: { flexGrow: 1 },
  rating: { minHeight: MIN_TARGET_SIZE },
});
