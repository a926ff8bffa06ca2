import type { PinKind } from '@reefcall/core/map/pins';

import type { IconName } from '../../components/ui/Icon';

interface PinKindStyle {
  kind: PinKind;
  label: string;
  /** The singular, as it appears in a sentence. */
  noun: string;
  icon: IconName;
  accent: 'primary' | 'beacon' | 'event';
}

/** In the order of the filter pills and switches. */
export const PIN_KIND_STYLES: PinKindStyle[] = [
  { kind: 'site', label: 'Sites', noun: 'site', icon: 'diving-scuba-flag', accent: 'primary' },
  { kind: 'beacon', label: 'Beacons', noun: 'Beacon', icon: 'access-point', accent: 'beacon' },
  { kind: 'event', label: 'Events', noun: 'event', icon: 'calendar-blank', accent: 'event' },
];
