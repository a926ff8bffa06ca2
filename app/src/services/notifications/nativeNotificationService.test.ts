import * as Notifications from 'expo-notifications';

import { createNativeNotificationService } from './nativeNotificationService';

const mockState = { lastResponse: null, requests: [] };

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getDevicePushTokenAsync: () => Promise.reject(new Error('Default FirebaseApp is not initialized')),
  scheduleNotificationAsync: async (request) => mockState.requests.push(request),
  getAllScheduledNotificationsAsync: async () => mockState.requests,
  getLastNotificationResponse: () => mockState.lastResponse,
  clearLastNotificationResponse: () => (mockState.lastResponse = null),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));

function setLaunchNotification(data) {
  mockState.lastResponse = { notification: { request: { content: { data } } } };
}

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(mockState, { lastResponse: null, requests: [] });
});

it('reports the tap that launched the app once', () => {
  setLaunchNotification({ targetType: 'beacon', targetId: 'abc' });
  const service = createNativeNotificationService();
  const listener = jest.fn();

  service.subscribeToTaps(listener);
  service.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[{ target: { type: 'beacon', id: 'abc' } }]]);
});

it.each([
  { targetType: 'beacon', targetId: '../users/a' },
  { targetType: 'boat', targetId: 'abc' },
  undefined,
])('reports no target for data=%j', (data) => {
  setLaunchNotification(data);
  const listener = jest.fn();

  createNativeNotificationService().subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith({ target: null });
});

it('lists a scheduled notification with the fields that it was given', async () => {
  const service = createNativeNotificationService();
  const notification = {
    id: 'reminder',
    title: 'Tomorrow',
    body: 'Club night',
    target: { type: 'event', id: 'abc' },
    deliverAt: 1_900_000_000_000,
  } as const;

  await service.schedule(notification);

  expect(await service.listScheduled()).toEqual([notification]);
});

it.each([
  [{ type: 'push' }, false],
  [{ type: 'date' }, true],
  [null, true],
])('in the foreground, trigger=%j has shouldShowBanner=%p', async (trigger, shouldShowBanner) => {
  createNativeNotificationService();
  const [handler] = jest.mocked(Notifications.setNotificationHandler).mock.lastCall;

  expect(await handler.handleNotification({ request: { trigger } })).toMatchObject({ shouldShowBanner });
});

it('creates the Android channel before it requests the permission', async () => {
  await createNativeNotificationService().requestPermission();

  const [channelCallIndex] = jest.mocked(Notifications.setNotificationChannelAsync).mock.invocationCallOrder;
  const [promptCallIndex] = jest.mocked(Notifications.requestPermissionsAsync).mock.invocationCallOrder;
  expect(channelCallIndex).toBeLessThan(promptCallIndex);
});

it('returns a null push token when the build has no push configuration', async () => {
  expect(await createNativeNotificationService().getPushToken()).toBeNull();
});
