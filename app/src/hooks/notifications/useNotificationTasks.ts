import { useAlertPositionRefresh } from './useAlertPositionRefresh';
import { useNotificationPresenter } from './useNotificationPresenter';
import { useNotificationTaps } from './useNotificationTaps';
import { usePushTokenRegistration } from './usePushTokenRegistration';

/** Call it in a later sibling of the root navigator, which must be ready for a tap from a cold start. */
export function useNotificationTasks(): void {
  useAlertPositionRefresh();
  useNotificationPresenter();
  useNotificationTaps();
  usePushTokenRegistration();
}
