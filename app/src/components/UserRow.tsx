import type { ReactElement, ReactNode } from 'react';

import { formatCertification } from '../format/certification';
import { useOpenContent } from '../hooks/useOpenContent';
import { useUserDisplay } from '../hooks/useProfiles';
import { ICON_TILE_SIZE } from './ui/IconTile';
import { ListRow } from './ui/ListRow';
import { UserAvatar } from './UserAvatar';

interface UserRowProps {
  userId: string;
  /** The default is the user's certification. */
  subtitle?: string;
  trailing?: ReactNode;
  /** The default opens the user's profile. */
  onPress?: () => void;
}

export function UserRow({ userId, subtitle, trailing, onPress }: UserRowProps): ReactElement {
  const user = useUserDisplay(userId);
  const openContent = useOpenContent();
  const openProfile = user.hasProfile ? () => openContent({ type: 'profile', id: userId }) : undefined;

  return (
    <ListRow
      title={user.displayName}
      subtitle={subtitle ?? (user.certification && formatCertification(user.certification))}
      leading={<UserAvatar userId={userId} size={ICON_TILE_SIZE} />}
      trailing={trailing}
      onPress={onPress ?? openProfile}
    />
  );
}
