import type { ReactElement } from 'react';

import { Icon } from '../../../components/ui/Icon';
import { IconTile } from '../../../components/ui/IconTile';
import { ListRow } from '../../../components/ui/ListRow';
import { RowGroup } from '../../../components/ui/RowGroup';
import { ERROR_MESSAGES } from '../../../format/errorMessages';
import { useFeedback } from '../../../hooks/useFeedback';
import { useIsOnline } from '../../../hooks/useIsOnline';

interface ForecastUnavailableCardProps {
  onRetry: () => unknown;
}

export function ForecastUnavailableCard({ onRetry }: ForecastUnavailableCardProps): ReactElement {
  const isOnline = useIsOnline();
  const { showMessage } = useFeedback();

  function retryRequest(): void {
    if (isOnline) onRetry();
    else showMessage('You’re still offline. Conditions will load when you reconnect.');
  }

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="cloud-off-outline" accent="neutral" />}
        title={ERROR_MESSAGES.conditions_unavailable}
        subtitle={isOnline ? 'The forecast didn’t load.' : 'You have no saved forecast.'}
        numberOfLines={0}
        trailing={<Icon name="refresh" color="primary" />}
        onPress={retryRequest}
      />
    </RowGroup>
  );
}
