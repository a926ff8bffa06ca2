import type { ReactElement } from 'react';

import { getErrorMessage } from '../../format/errorMessages';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  compact?: boolean;
}

export function ErrorState({ error, onRetry, compact }: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon="alert-circle-outline"
      accent="error"
      title="This didn’t load"
      message={getErrorMessage(error)}
      action={{ label: 'Retry', onPress: onRetry }}
      compact={compact}
    />
  );
}
