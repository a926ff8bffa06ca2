import type { SeriesScope } from '@reefcall/core/events/eventSchemas';

import type { IconName } from '../ui/Icon';

export const SERIES_SCOPE_OPTIONS: { scope: SeriesScope; label: string; icon: IconName }[] = [
  { scope: 'occurrence', label: 'This date', icon: 'calendar-outline' },
  { scope: 'following', label: 'This and following dates', icon: 'calendar-multiple' },
];
