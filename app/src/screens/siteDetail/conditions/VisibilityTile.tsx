import { VISIBILITY_WINDOW_DAYS, type RecentVisibility } from '@reefcall/core/conditions/visibility';
import { convertLength, type Measurement, type UnitSystem } from '@reefcall/core/units/units';
import type { ReactElement } from 'react';

import { formatCount } from '../../../format/text';
import type { Resource } from '../../../hooks/query/resource';
import { useFormatters } from '../../../hooks/useFormatters';
import { ReadingTile } from './ReadingTile';

interface VisibilityTileProps {
  visibility: Resource<RecentVisibility>;
}

/** Divers estimate visibility, so a decimal means something only when it is low. */
const MAX_DECIMAL_VISIBILITY = 5;

function convertVisibility(visibilityM: number, units: UnitSystem): Measurement {
  const { value, unit } = convertLength(visibilityM, units);
  return { value: value > MAX_DECIMAL_VISIBILITY ? Math.round(value) : value, unit };
}

function getCaption({ data, status }: Resource<RecentVisibility>): string {
  if (status === 'offline') return 'Not available offline';
  if (status === 'error') return 'Tap to retry';
  if (data === undefined) return 'Loading…';
  if (data.diveCount === 0) return 'No recent reports';
  return `${formatCount(data.diveCount, 'dive')}, last ${VISIBILITY_WINDOW_DAYS} days`;
}

export function VisibilityTile({ visibility }: VisibilityTileProps): ReactElement {
  const { units } = useFormatters();
  const visibilityM = visibility.data?.visibilityM ?? null;

  return (
    <ReadingTile
      label="Visibility"
      icon="eye-outline"
      measurement={visibilityM === null ? null : convertVisibility(visibilityM, units)}
      caption={getCaption(visibility)}
      onPress={visibility.status === 'error' ? () => void visibility.refetch() : undefined}
    />
  );
}
