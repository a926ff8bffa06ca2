import type { ReactElement, ReactNode } from 'react';

import { ERROR_MESSAGES } from '../../format/errorMessages';
import type { Resource } from '../../hooks/query/resource';
import { EmptyState } from './EmptyState';
import { ResourceFallback } from './ResourceFallback';

interface ResourceViewProps<Data> {
  /** Null data is a document that is missing, hidden or by a blocked user. */
  resource: Resource<Data | null>;
  skeleton?: ReactElement;
  /** Draws each state as a single row, for one section of a screen. */
  compact?: boolean;
  children: (data: Data) => ReactNode;
}

export function ResourceView<Data>({
  resource,
  skeleton,
  compact,
  children,
}: ResourceViewProps<Data>): ReactNode {
  if (resource.data === undefined)
    return <ResourceFallback resource={resource} skeleton={skeleton} compact={compact} />;
  if (resource.data === null) {
    return (
      <EmptyState
        icon="waves"
        accent="neutral"
        title={ERROR_MESSAGES.not_found}
        message="It may have ended or been removed."
        compact={compact}
      />
    );
  }
  return children(resource.data);
}
