import type { Group } from '@reefcall/core/groups/group';
import type { Membership } from '@reefcall/core/groups/membership';
import { DAY_MS } from '@reefcall/core/time/durations';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MEMBER_ROLE_LABELS } from '../../components/groups/groupLabels';
import { Badge } from '../../components/ui/Badge';
import { UserRow } from '../../components/UserRow';
import { joinDetails } from '../../format/text';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { SPACING } from '../../theme/spacing';
import { useCanManageGroup } from './useCanManageGroup';

interface MemberRowProps {
  group: Group;
  membership: Membership;
  /** Called when the organiser presses the row. For anyone else, the row opens the member's profile. */
  onManage: (membership: Membership) => void;
}

/** Under eleven months, so that a month's name is unambiguous without its year. */
const MAX_RECENT_AGE_MS = 330 * DAY_MS;
/** In points at the default font scale. Below it, role badges would leave too little width for the name. */
const MIN_WIDTH_FOR_BADGES = 360;

export function MemberRow({ group, membership, onManage }: MemberRowProps): ReactElement {
  const { formatDate } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const canManage = useCanManageGroup(group);
  const { userId, roles, joinedAt } = membership;
  const isRecent = useCurrentTime() - joinedAt < MAX_RECENT_AGE_MS;
  const joinMonth = formatDate(joinedAt, isRecent ? 'month' : 'monthYear');
  const status = userId === group.ownerId ? 'Organiser' : `Joined in ${joinMonth}`;
  const showsBadges = width / fontScale >= MIN_WIDTH_FOR_BADGES;
  const roleLabels = roles.map((role) => MEMBER_ROLE_LABELS[role].label);

  return (
    <UserRow
      userId={userId}
      subtitle={showsBadges ? status : joinDetails([...roleLabels, status])}
      onPress={canManage ? () => onManage(membership) : undefined}
      trailing={
        <View style={styles.roles}>
          {showsBadges && roles.map((role) => <Badge key={role} {...MEMBER_ROLE_LABELS[role]} />)}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  roles: { alignItems: 'flex-end', gap: SPACING.xs },
});
