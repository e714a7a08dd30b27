import type {
  LocalNotifications,
  TimerNotification,
} from '@fuelmark/frontend/src/services/notifications';

interface MemoryNotifications extends LocalNotifications {
  /** Returns the notifications that a phone has delivered or would deliver. */
  listNotifications(): TimerNotification[];
}

export function createMemoryNotifications(): MemoryNotifications {
  const notificationById = new Map<string, TimerNotification>();
  return {
    async scheduleNotification(notification) {
      notificationById.set(notification.id, notification);
      return true;
    },
    async cancelNotification(id) {
      notificationById.delete(id);
    },
    listNotifications: () => [...notificationById.values()],
  };
}
