import type { ReactElement } from 'react';

import { usePhotoUri } from '../hooks/usePhotoUri';
import { useUserDisplay } from '../hooks/useProfiles';
import { Avatar } from './ui/Avatar';

interface UserAvatarProps {
  userId: string;
  size?: number;
}

export function UserAvatar({ userId, size }: UserAvatarProps): ReactElement {
  const user = useUserDisplay(userId);
  const uri = usePhotoUri(user.avatarUrl);
  return <Avatar id={userId} name={user.displayName} uri={uri} size={size} />;
}
