import type {
  LocalNotification,
  NotificationPermission,
  NotificationService,
  NotificationTap,
  ScheduledNotification,
} from '@reefcall/app/src/services/notifications/notificationService';

function createPushToken(): string {
  return `fake-push-token-${Math.random().toString(36).slice(2)}`;
}

export class FakeNotificationService implements NotificationService {
  permission: NotificationPermission = 'undetermined';
  /** What the user answers to the system prompt. */
  promptResponse: NotificationPermission = 'granted';
  promptCount = 0;
  pushToken: string | null = createPushToken();
  badgeCount = 0;
  presented: LocalNotification[] = [];
  scheduled: ScheduledNotification[] = [];
  onPresent: ((notification: LocalNotification) => void) | null = null;

  private tapListener: ((tap: NotificationTap) => void) | null = null;
  private launchTap: NotificationTap | null = null;

  /** Simulates a tap. Before the app subscribes, it is the tap that launches the app. */
  emitTap(tap: NotificationTap): void {
    if (this.tapListener === null) this.launchTap = tap;
    else this.tapListener(tap);
  }

  getPermission = async (): Promise<NotificationPermission> => this.permission;

  requestPermission = async (): Promise<NotificationPermission> => {
    if (this.permission === 'undetermined') {
      this.promptCount += 1;
      this.permission = this.promptResponse;
    }
    return this.permission;
  };

  getPushToken = async (): Promise<string | null> => this.pushToken;

  deletePushToken = async (): Promise<void> => {
    this.pushToken = createPushToken();
  };

  present = async (notification: LocalNotification): Promise<void> => {
    if (this.permission !== 'granted') return;
    this.presented.push(notification);
    this.onPresent?.(notification);
  };

  schedule = async (notification: ScheduledNotification): Promise<void> => {
    this.scheduled = [...this.scheduled.filter(({ id }) => id !== notification.id), notification];
  };

  listScheduled = async (): Promise<ScheduledNotification[]> => this.scheduled;

  cancel = async (id: string): Promise<void> => {
    this.scheduled = this.scheduled.filter((notification) => notification.id !== id);
  };

  cancelAll = async (): Promise<void> => {
    this.scheduled = [];
    this.presented = [];
  };

  setBadgeCount = async (count: number): Promise<void> => {
    this.badgeCount = count;
  };

  subscribeToTaps = (listener: (tap: NotificationTap) => void): (() => void) => {
    this.tapListener = listener;
    if (this.launchTap !== null) listener(this.launchTap);
    this.launchTap = null;
    return () => {
      this.tapListener = null;
    };
  };
}
