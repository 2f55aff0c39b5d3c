import * as Notifications from 'expo-notifications';

export interface Reminder {
  /** Scheduling the same id again replaces the earlier reminder. */
  id: string;
  title: string;
  body: string;
  date: Date;
  href: string;
}

export interface Reminders {
  /** Does nothing when the user denies notifications. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  cancelReminder(id: string): Promise<void>;
  cancelAllReminders(): Promise<void>;
}

export const reminders: Reminders = {
  async scheduleReminder({ id, title, body, date, href }) {
    const permission = await Notifications.requestPermissionsAsync();
    if (permission.granted) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { href } },
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date },
      });
    }
  },
  cancelReminder: Notifications.cancelScheduledNotificationAsync,
  cancelAllReminders: Notifications.cancelAllScheduledNotificationsAsync,
};
