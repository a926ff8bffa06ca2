import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../../services/appServices';
import type { NotificationPermission } from '../../services/notifications/notificationService';

interface NotificationPermissionState {
  /** Undefined until the phone has answered. */
  permission: NotificationPermission | undefined;
  /** Shows the system prompt, unless the user has already answered it. */
  requestPermission: () => void;
}

const QUERY_KEY = ['notificationPermission'];

/** The permission is read again on each return to the foreground, because Settings can change it. */
export function useNotificationPermission(): NotificationPermissionState {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => notifications.getPermission(),
    staleTime: Infinity,
    refetchOnWindowFocus: 'always',
    networkMode: 'always',
    meta: { isPersisted: false },
  });
  const { mutate } = useMutation({
    mutationFn: () => notifications.requestPermission(),
    onSuccess: (newPermission) => queryClient.setQueryData(QUERY_KEY, newPermission),
  });
  return { permission, requestPermission: mutate };
}
