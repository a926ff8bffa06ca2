import type { ReportCase } from '@reefcall/core/moderation/report';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';

import { AppText } from '../../components/ui/AppText';
import { OUTCOME_LABELS } from '../../format/moderationLabels';
import { formatAge, formatCount, joinDetails } from '../../format/text';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useUserDisplays } from '../../hooks/useProfiles';

interface CaseStatusLineProps {
  reportCase: ReportCase;
}

/** "Open · 3 reports · 2 h ago", or "Removed by Maya · 3 reports · 5 min ago". */
export function CaseStatusLine({ reportCase }: CaseStatusLineProps): ReactElement {
  const { action, createdAt, reportCount, resolvedAt, resolvedBy } = reportCase;
  const currentTime = useCurrentTime();
  const [moderator] = useUserDisplays(compact([resolvedBy]));
  const status = action && moderator ? `${OUTCOME_LABELS[action]} by ${moderator.displayName}` : 'Open';

  return (
    <AppText variant="secondary">
      {joinDetails([
        status,
        formatCount(reportCount, 'report'),
        formatAge(resolvedAt ?? createdAt, currentTime),
      ])}
    </AppText>
  );
}
