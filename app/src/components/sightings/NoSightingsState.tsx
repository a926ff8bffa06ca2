import type { ReactElement } from 'react';

import type { SightingFilter } from '../../api/sightings';
import { useOpenLogSighting } from '../../hooks/useOpenLogSighting';
import { EmptyState } from '../ui/EmptyState';

interface NoSightingsStateProps extends SightingFilter {
  compact?: boolean;
}

export function NoSightingsState({ siteId, userId, compact }: NoSightingsStateProps): ReactElement {
  const openLogSighting = useOpenLogSighting(siteId);

  return (
    <EmptyState
      compact={compact}
      icon="fish"
      title="No sightings yet"
      message={userId ? 'What this diver logs will appear here.' : 'Be the first to share what you saw.'}
      action={userId ? undefined : { label: 'Log one', onPress: openLogSighting }}
    />
  );
}
