import type { Group } from '@reefcall/core/groups/group';
import type { Membership } from '@reefcall/core/groups/membership';
import { differenceInCalendarMonths } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MEMBER_ROLE_LABELS } from '../../components/groups/groupLabels';
import { Badge } from '../../components/ui/Badge';
import { UserRow } from '../../components/UserRow';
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

const MONTHS_PER_YEAR = 12;

export function MemberRow({ group, membership, onManage }: MemberRowProps): ReactElement {
  const { formatDate } = useFormatters();
  const canManage = useCanManageGroup(group);
  const { userId, roles, joinedAt } = membership;
  const isWithinYear = differenceInCalendarMonths(useCurrentTime(), joinedAt) < MONTHS_PER_YEAR;
  const joinMonth = formatDate(joinedAt, isWithinYear ? 'month' : 'monthYear');

  return (
    <UserRow
      userId={userId}
      subtitle={userId === group.ownerId ? 'Organiser' : `Joined in ${joinMonth}`}
      onPress={canManage ? () => onManage(membership) : undefined}
      trailing={
        <View style={styles.roles}>
          {roles.map((role) => (
            <Badge key={role} {...MEMBER_ROLE_LABELS[role]} />
          ))}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  roles: { alignItems: 'flex-end', gap: SPACING.xs },
});
