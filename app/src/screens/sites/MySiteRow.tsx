import type { Site } from '@reefcall/core/sites/site';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ContentMenu } from '../../components/ContentMenu';
import { SiteRow } from '../../components/SiteRow';
import { Badge } from '../../components/ui/Badge';
import { formatCount, joinDetails } from '../../format/text';
import { SPACING } from '../../theme/spacing';
import { useSiteOwnerActions } from './useSiteOwnerActions';

interface MySiteRowProps {
  site: Site;
}

export function MySiteRow({ site }: MySiteRowProps): ReactElement {
  const actions = useSiteOwnerActions(site);
  const detail = joinDetails([site.region, site.ratingCount > 0 && formatCount(site.ratingCount, 'review')]);

  return (
    <View style={styles.row}>
      <View style={styles.site}>
        <SiteRow
          site={site}
          detail={detail}
          trailing={site.hidden && <Badge label="Removed" accent="error" />}
        />
      </View>
      <ContentMenu content={null} actions={actions} accessibilityLabel={`Options for ${site.name}`} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  site: { flex: 1 },
});
