import type { GroupKind } from '@reefcall/core/groups/group';
import type { MemberRole } from '@reefcall/core/groups/membership';

import type { IconName } from '../ui/Icon';

interface KindLabels {
  label: string;
  pluralLabel: string;
  description: string;
  icon: IconName;
}

export const GROUP_KIND_LABELS: Record<GroupKind, KindLabels> = {
  club: {
    label: 'Club',
    pluralLabel: 'Clubs',
    description: 'Divers who meet all year round',
    icon: 'account-group',
  },
  weekend_trip: {
    label: 'Weekend trip',
    pluralLabel: 'Weekend trips',
    description: 'A few days away together',
    icon: 'sail-boat',
  },
  expedition: {
    label: 'Expedition',
    pluralLabel: 'Expeditions',
    description: 'One big journey to plan',
    icon: 'compass-rose',
  },
};

export const MEMBER_ROLE_LABELS: Record<MemberRole, { label: string; icon: IconName }> = {
  guide: { label: 'Guide', icon: 'compass-outline' },
  driver: { label: 'Driver', icon: 'car-outline' },
  photographer: { label: 'Photographer', icon: 'camera-outline' },
  equipment_lender: { label: 'Equipment Lender', icon: 'diving-scuba-tank' },
};
