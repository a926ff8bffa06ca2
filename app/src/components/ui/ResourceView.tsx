import type { ReactElement, ReactNode } from 'react';

import type { Resource } from '../../hooks/query/resource';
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
  if (resource.data === undefined || resource.data === null) {
    return <ResourceFallback resource={resource} skeleton={skeleton} compact={compact} />;
  }
  return children(resource.data);
}
