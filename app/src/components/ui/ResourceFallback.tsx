import type { ReactElement } from 'react';

import type { Resource } from '../../hooks/query/resource';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { SkeletonList } from './SkeletonList';

interface ResourceFallbackProps {
  resource: Resource<unknown>;
  skeleton?: ReactElement;
  compact?: boolean;
}

/** Renders a resource that has no data: a skeleton, an error or the offline state. */
export function ResourceFallback({
  resource,
  skeleton,
  compact = false,
}: ResourceFallbackProps): ReactElement {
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
