import type { ReactElement } from 'react';

import { useReviewActions } from '../../components/reviews/useReviewActions';
import { BottomActionBar } from '../../components/ui/BottomActionBar';
import { Button } from '../../components/ui/Button';
import { IconAction } from '../../components/ui/IconAction';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useOpenDropBeacon } from '../../hooks/useOpenDropBeacon';
import { useOpenLogSighting } from '../../hooks/useOpenLogSighting';

interface SiteActionBarProps {
  siteId: string;
  canReview: boolean;
}

export function SiteActionBar({ siteId, canReview }: SiteActionBarProps): ReactElement {
  const openLogSighting = useOpenLogSighting(siteId);
  const { openReviewForm } = useReviewActions();
  const openDropBeacon = useOpenDropBeacon();
  const isNarrow = useIsNarrowScreen();

  return (
    <BottomActionBar>
      <Button
        requiresConnection
        grow
        variant="beacon"
        icon={isNarrow ? undefined : 'access-point'}
        label={isNarrow ? 'Drop Beacon' : 'Drop Beacon here'}
        accessibilityLabel="Drop Beacon here"
        onPress={() => openDropBeacon(siteId)}
      />
      {canReview && (
        <IconAction
          requiresConnection
          icon="star-outline"
          label="Review"
          onPress={() => openReviewForm(siteId)}
        />
      )}
      <IconAction icon="camera-outline" label="Log sighting" onPress={openLogSighting} />
    </BottomActionBar>
  );
}
