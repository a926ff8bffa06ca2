import { useNavigation } from '@react-navigation/native';
import { getDistanceKm, type Position } from '@reefcall/core/geo/position';
import type { SiteSummary } from '@reefcall/core/sites/site';
import { compact } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';

import { DIFFICULTY_LABELS, ENTRY_LABELS } from '../format/siteLabels';
import { joinDetails } from '../format/text';
import { useFormatters } from '../hooks/useFormatters';
import { IconTile } from './ui/IconTile';
import { ListRow } from './ui/ListRow';
import { RatingLabel } from './ui/RatingLabel';

interface SiteRowProps {
  site: SiteSummary;
  /** The position that the distance is measured from. */
  origin?: Position | null;
  /** A third line, such as the region or the current conditions. */
  detail?: string | null;
  /** Defaults to the rating, or to a chevron for a site with no reviews. */
  trailing?: ReactNode;
  /** Defaults to opening the site. */
  onPress?: () => void;
}

export function SiteRow({ site, origin, detail, trailing, onPress }: SiteRowProps): ReactElement {
  const navigation = useNavigation();
  const { formatLength, formatDistance } = useFormatters();
  const facts = joinDetails([
    site.maxDepthM !== null && formatLength(site.maxDepthM),
    site.entry && ENTRY_LABELS[site.entry],
    site.difficulty && DIFFICULTY_LABELS[site.difficulty],
    origin && formatDistance(getDistanceKm(origin, site)),
  ]);

  return (
    <ListRow
      title={site.name}
      subtitle={compact([facts, detail]).join('\n') || 'Dive site'}
      numberOfLines={detail ? 3 : 2}
      leading={<IconTile icon="diving-scuba-flag" />}
      trailing={trailing ?? (site.ratingCount > 0 ? <RatingLabel rating={site.ratingAvg} /> : undefined)}
      onPress={onPress ?? (() => navigation.navigate('SiteDetail', { siteId: site.id }))}
    />
  );
}
