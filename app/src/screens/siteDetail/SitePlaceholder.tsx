import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ResourceFallback } from '../../components/ui/ResourceFallback';
import { Skeleton } from '../../components/ui/Skeleton';
import type { Resource } from '../../hooks/query/resource';
import { RADIUS } from '../../theme/radius';
import { DAY_TAB_HEIGHT } from './conditions/DayStrip';
import { ForecastUnavailableCard } from './conditions/ForecastUnavailableCard';
import { READING_TILE_GAP, READING_TILE_HEIGHT } from './conditions/ReadingTile';
import { Section } from '../../components/ui/Section';

interface SitePlaceholderProps {
  site: Resource<unknown>;
}

/** The body of the screen while the site is loading or cannot load. */
export function SitePlaceholder({ site }: SitePlaceholderProps): ReactElement {
  if (site.status !== 'loading') {
    return (
      <>
        <Section title="Conditions">
          <ForecastUnavailableCard onRetry={site.refetch} />
        </Section>
        <Section title="About this site">
          <ResourceFallback compact resource={site} />
        </Section>
      </>
    );
  }

  return (
    <Section title="Conditions" detail="Loading…">
      <Skeleton height={DAY_TAB_HEIGHT} />
      <View style={styles.grid}>
        {range(4).map((index) => (
          <Skeleton key={index} height={READING_TILE_HEIGHT} radius={RADIUS.card} style={styles.tile} />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: READING_TILE_GAP },
  tile: { flexGrow: 1, flexBasis: '40%' },
});
