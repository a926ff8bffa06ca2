import { TARGET_TYPE_NOUNS } from '@reefcall/core/moderation/report';
import { useState, type ReactElement } from 'react';

import type { QueueFilters } from '../../api/moderation';
import { EmptyState } from '../../components/ui/EmptyState';
import { HorizontalScroll } from '../../components/ui/HorizontalScroll';
import { REASON_LABELS } from '../../format/moderationLabels';
import { useModerationQueue } from '../../hooks/useModeration';
import { CaseList } from './CaseList';
import { QueueFilterPill } from './QueueFilterPill';

const NO_FILTERS: QueueFilters = { reason: null, targetType: null };

export function ModerationQueue(): ReactElement {
  const [filters, setFilters] = useState(NO_FILTERS);
  const cases = useModerationQueue(filters);
  const isFiltered = filters.reason !== null || filters.targetType !== null;

  const header = (
    <HorizontalScroll>
      <QueueFilterPill
        title="Reason"
        allLabel="All reasons"
        labels={REASON_LABELS}
        value={filters.reason}
        onChange={(reason) => setFilters({ ...filters, reason })}
      />
      <QueueFilterPill
        title="Content"
        allLabel="All content"
        labels={TARGET_TYPE_NOUNS}
        value={filters.targetType}
        onChange={(targetType) => setFilters({ ...filters, targetType })}
      />
    </HorizontalScroll>
  );
  const empty = isFiltered ? (
    <EmptyState
      icon="filter-outline"
      title="No open reports match"
      action={{ label: 'Clear filters', onPress: () => setFilters(NO_FILTERS) }}
    />
  ) : (
    <EmptyState
      icon="shield-check-outline"
      accent="success"
      title="The queue is clear"
      message="Pull down to check for new reports."
    />
  );

  return <CaseList cases={cases} header={header} empty={empty} />;
}
