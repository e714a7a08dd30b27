import { SECOND_MS } from '@fuelmark/domain/dates';
import * as Notifications from 'expo-notifications';
import { createTaskSerializer } from './storage/createTaskSerializer';

const CHANNEL_ID = 'timers';
const MAX_FOREGROUND_DELAY_MS = 5 * SECOND_MS;

export interface TimerNotification {
  /** Scheduling an id again replaces its pending notification. */
  id: string;
  title: string;
  body: string;
  /** Shown in Android's notification settings. */
  channelName: string;
  deliverAt: number;
}

export interface LocalNotifications {
  /** Asks for permission on first use. Resolves to false when it is denied. */
  scheduleNotification(notification: TimerNotification): Promise<boolean>;
  cancelNotification(id: string): Promise<void>;
}

async function ensurePermission(): Promise<boolean> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain) return granted;
  return (await Notifications.requestPermissionsAsync()).granted;
}

/** Without exact alarms, Android delivers late. By then the screen has shown the timer's end. */
async function getForegroundBehavior({
  request,
}: Notifications.Notification): Promise<Notifications.NotificationBehavior> {
  const isLate = Date.now() - Number(request.content.data?.deliverAt) > MAX_FOREGROUND_DELAY_MS;
  return {
    shouldShowBanner: !isLate,
    shouldShowList: false,
    shouldPlaySound: !isLate,
    shouldSetBadge: false,
  };
}

async function scheduleNotification(notification: TimerNotification): Promise<boolean> {
  const { id, title, body, channelName, deliverAt } = notification;
  // Without a handler, a notification is dropped while the app is in the foreground.
  Notifications.setNotificationHandler({ handleNotification: getForegroundBehavior });
  // Android 13 shows the permission prompt only once a channel exists.
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: channelName,
    importance: Notifications.AndroidImportance.HIGH,
  });
  if (!(await ensurePermission())) return false;
  // The prompt can outlast the timer, and iOS, which drops milliseconds, rejects a past date.
  if (deliverAt - Date.now() < SECOND_MS) return true;
  // Otherwise a workout would leave one delivered notification for each set.
  await Notifications.dismissAllNotificationsAsync();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { deliverAt } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: deliverAt,
      channelId: CHANNEL_ID,
    },
  });
  return true;
}

/** A cancellation must not overtake a scheduling call that waits for the permission prompt. */
const runSerially = createTaskSerializer();

export const deviceNotifications: LocalNotifications = {
  scheduleNotification: (notification) => runSerially(() => scheduleNotification(notification)),
  cancelNotification: (id) => runSerially(() => Notifications.cancelScheduledNotificationAsync(id)),
};
