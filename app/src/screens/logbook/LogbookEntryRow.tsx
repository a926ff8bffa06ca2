import type { Sighting } from '@reefcall/core/sightings/sighting';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SightingMenu } from '../../components/sightings/SightingMenu';
import { SightingThumbnail } from '../../components/sightings/SightingThumbnail';
import { Badge } from '../../components/ui/Badge';
import { ListRow } from '../../components/ui/ListRow';
import { formatSightingDate, formatSightingLocation } from '../../format/sightingLabels';
import { joinDetails } from '../../format/text';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenContent } from '../../hooks/useOpenContent';
import { RADIUS } from '../../theme/radius';
import { SPACING } from '../../theme/spacing';

interface LogbookEntryRowProps {
  sighting: Sighting;
}

export function LogbookEntryRow({ sighting }: LogbookEntryRowProps): ReactElement {
  const openContent = useOpenContent();
  const formatters = useFormatters();
  const date = formatSightingDate(formatters, sighting);

  // The menu is beside the row, because a screen reader cannot reach a button inside another.
  return (
    <View style={styles.entry}>
      <View style={styles.row}>
        <ListRow
          title={formatSightingLocation(sighting)}
          subtitle={joinDetails([date, sighting.depthM !== null && formatters.formatLength(sighting.depthM)])}
          leading={<SightingThumbnail sighting={sighting} style={styles.photo} />}
          trailing={sighting.hidden && <Badge label="Removed" accent="error" />}
          onPress={() => openContent({ type: 'sighting', id: sighting.id })}
        />
      </View>
      <SightingMenu sighting={sighting} accessibilityLabel={`Options for the sighting on ${date}`} />
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  row: { flex: 1 },
  photo: { width: 80, height: 60, borderRadius: RADIUS.field },
});
