import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { markInboxRead } from '../../api/notifications';
import { useServices } from '../../services/appServices';
import type { NotificationTap } from '../../services/notifications/notificationService';
import { useOpenContent } from '../useOpenContent';
import { useSession } from '../useSession';

/** Opens the target of a tapped notification, or the inbox when it has none. */
export function useNotificationTaps(): void {
  const { firebase, notifications } = useServices();
  const { userId } = useSession();
  const navigation = useNavigation();
  const openContent = useOpenContent();

  const { mutate: markTargetRead } = useMutation({
    mutationFn: async (targetId: string) => {
      if (userId !== null) await markInboxRead(firebase, userId, targetId);
    },
    meta: { invalidates: ['notifications'] },
  });

  const handleTap = useEffectEvent(({ target }: NotificationTap) => {
    if (target === null) {
      navigation.navigate('Notifications');
      return;
    }
    openContent(target);
    markTargetRead(target.id);
  });

  useEffect(() => notifications.subscribeToTaps((tap) => handleTap(tap)), [notifications]);
}
