import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { ContourCover } from '../../components/ui/ContourCover';
import { Icon } from '../../components/ui/Icon';
import { RatingLabel } from '../../components/ui/RatingLabel';
import { ResourceRail } from '../../components/ui/ResourceRail';
import { Section } from '../../components/ui/Section';
import { Touchable } from '../../components/ui/Touchable';
import { usePopularSites } from '../../hooks/useSites';
import { RADIUS } from '../../theme/radius';
import { SPACING } from '../../theme/spacing';
import { NoSitesState } from './NoSitesState';

const ITEM_SIZE = { width: 150, height: 132 };

export function PopularSitesSection(): ReactElement {
  const { navigate } = useNavigation();
  const sites = usePopularSites();
  const listAction = {
    label: 'See all',
    accessibilityLabel: 'See all popular sites',
    onPress: () => navigate('PopularSites'),
  };

  return (
    <Section title="Popular sites" action={sites.data?.length ? listAction : undefined}>
      <ResourceRail
        resource={sites}
        itemSize={ITEM_SIZE}
        empty={<NoSitesState compact />}
        renderItem={(site) => (
          <Touchable onPress={() => navigate('SiteDetail', { siteId: site.id })} style={styles.button}>
            <ContourCover id={site.id} style={styles.cover}>
              {site.ratingCount > 0 ? (
                <RatingLabel rating={site.ratingAvg} starColor="onSurface" />
              ) : (
                <Icon name="diving-scuba-flag" color="onSurface" />
              )}
              <View>
                <AppText variant="rowTitle" numberOfLines={2}>
                  {site.name}
                </AppText>
                <AppText variant="secondary" numberOfLines={1}>
                  {site.region}
                </AppText>
              </View>
            </ContourCover>
          </Touchable>
        )}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  cover: { flexGrow: 1, justifyContent: 'space-between', padding: SPACING.md, borderRadius: RADIUS.card },
});
