import * as Notifications from 'expo-notifications';
import { deviceNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelScheduledNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
beforeEach(() => jest.clearAllMocks());

function scheduleIn(delayMs: number) {
  const notification = { id: 'rest', title: 'Rest is over', body: '', channelName: 'Timers' };
  return deviceNotifications.scheduleNotification({
    ...notification,
    deliverAt: Date.now() + delayMs,
  });
}

test('a denied permission schedules nothing', async () => {
  library.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await scheduleIn(90_000)).toBe(false);
  expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('a timer that ends during the permission prompt schedules nothing', async () => {
  await scheduleIn(0);
  expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('a cancellation during the permission prompt runs after the scheduling', async () => {
  await Promise.all([scheduleIn(90_000), deviceNotifications.cancelNotification('rest')]);
  const [scheduleOrder] = library.scheduleNotificationAsync.mock.invocationCallOrder;
  const [cancelOrder] = library.cancelScheduledNotificationAsync.mock.invocationCallOrder;
  expect(cancelOrder).toBeGreaterThan(scheduleOrder);
});

test.each([
  ['on time sounds', 0, true],
  ['a minute late is silent', 60_000, false],
])('in the foreground, a notification that arrives %s', async (_title, delayMs, expected) => {
  await scheduleIn(90_000);
  const [{ handleNotification }] = library.setNotificationHandler.mock.lastCall;
  const content = { data: { deliverAt: Date.now() - delayMs } };
  expect((await handleNotification({ request: { content } })).shouldPlaySound).toBe(expected);
});
