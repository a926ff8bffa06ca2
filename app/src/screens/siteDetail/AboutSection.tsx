import { formatPosition } from '@reefcall/core/geo/coordinateText';
import type { Site } from '@reefcall/core/sites/site';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExpandableText } from '../../components/ExpandableText';
import { LocationMap } from '../../components/map/LocationMap';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Divider } from '../../components/ui/Divider';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { TextLink } from '../../components/ui/TextLink';
import { Touchable } from '../../components/ui/Touchable';
import { useFeedback } from '../../hooks/useFeedback';
import { useOpenContent } from '../../hooks/useOpenContent';
import { useProfile } from '../../hooks/useProfiles';
import { Section } from '../../components/ui/Section';
import { useShowOnMap } from '../../hooks/useShowOnMap';

interface AboutSectionProps {
  site: Site;
}

export function AboutSection({ site }: AboutSectionProps): ReactElement {
  const showOnMap = useShowOnMap();
  const openContent = useOpenContent();
  const { showError, showSuccess } = useFeedback();
  const creator = useProfile(site.createdBy).data;
  const position = { lat: site.lat, lng: site.lng };
  const coordinates = formatPosition(position);

  function copyCoordinates(): void {
    setStringAsync(coordinates).then(() => showSuccess('Coordinates copied'), showError);
  }

  return (
    <Section title="About this site">
      {site.description !== '' && <ExpandableText text={site.description} />}
      <Card style={styles.card}>
        <Touchable accessibilityLabel="Show on the map" onPress={() => showOnMap(site)}>
          <LocationMap position={position} kind="site" style={styles.map} />
        </Touchable>
        <Divider />
        <View style={styles.rows}>
          <RowGroup variant="plain">
            <ListRow
              icon="map-marker-outline"
              title={coordinates}
              subtitle={site.region}
              trailing={
                <TextLink label="Copy" accessibilityLabel="Copy coordinates" onPress={copyCoordinates} />
              }
            />
            {site.source === 'community' && (
              <ListRow
                icon="account-group-outline"
                title="Community site"
                subtitle={`Added by ${creator?.displayName ?? 'a diver'}`}
                onPress={creator ? () => openContent({ type: 'profile', id: creator.id }) : undefined}
              />
            )}
          </RowGroup>
        </View>
      </Card>
      {site.attribution !== null && <AppText variant="secondary">Source: {site.attribution}</AppText>}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  map: { pointerEvents: 'none' },
  rows: { paddingHorizontal: 14 },
});
