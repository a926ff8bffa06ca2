export const MEMBER_ROLES = ['guide', 'driver', 'photographer', 'equipment_lender'] as const;
export type MemberRole = (typeof MEMBER_ROLES)[number];

/** `memberships/{groupId}_{userId}`. */
export interface Membership {
  id: string;
  groupId: string;
  userId: string;
  roles: MemberRole[];
  joinedAt: number;
}

/** `groupBans/{groupId}_{userId}`: a removed member, who cannot rejoin while it exists. */
export interface GroupBan {
  id: string;
  groupId: string;
  userId: string;
  createdAt: number;
}

export function getMembershipId(groupId: string, userId: string): string {
  return `${groupId}_${userId}`;
}
