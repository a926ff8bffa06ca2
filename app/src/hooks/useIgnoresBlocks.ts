import { NavigationRouteContext } from '@react-navigation/native';
import { useContext } from 'react';

import { useSession } from './useSession';

/** True on a Moderation screen, and on any screen that a moderator opened from one. */
export function useIgnoresBlocks(): boolean {
  const params: { ignoresBlocks?: boolean } | undefined = useContext(NavigationRouteContext)?.params;
  return useSession().account?.isModerator === true && params?.ignoresBlocks === true;
}
