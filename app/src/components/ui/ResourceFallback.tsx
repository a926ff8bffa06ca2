import type { ReactElement } from 'react';

import type { Resource } from '../../hooks/query/resource';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { SkeletonList } from './SkeletonList';
import { UnavailableState } from './UnavailableState';

interface ResourceFallbackProps {
  resource: Resource<unknown>;
  skeleton?: ReactElement;
  compact?: boolean;
}

/** Renders a resource that has no data: it is loading, failed or offline, or its document is missing. */
export function ResourceFallback({
  resource,
  skeleton,
  compact = false,
}: ResourceFallbackProps): ReactElement {
  if (resource.data === null) return <UnavailableState compact={compact} />;
  if (resource.status === 'error') {
    return <ErrorState error={resource.error} onRetry={() => void resource.refetch()} compact={compact} />;
  }
  if (resource.status === 'offline') {
    return (
      <EmptyState
        icon="cloud-off-outline"
        accent="neutral"
        title="You’re offline"
        message="This will load as soon as you reconnect."
        compact={compact}
      />
    );
  }
  return skeleton ?? <SkeletonList count={compact ? 1 : 4} />;
}
