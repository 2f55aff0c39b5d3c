import * as Notifications from 'expo-notifications';
import type { PermissionState } from './photo-picker';

const ANDROID_CHANNEL_ID = 'put-out-reminders';

export interface Reminder {
  /** The id of the order. */
  id: string;
  title: string;
  body: string;
  date: Date;
}

export interface Reminders {
  getPermission(): Promise<PermissionState>;
  /** Prompts if the system still allows it. Android's settings show `channelName`. */
  requestPermission(channelName: string): Promise<boolean>;
  /** Cancels every reminder and schedules these. Without permission it schedules none. */
  replaceReminders(channelName: string, newReminders: Reminder[]): Promise<void>;
  cancelAllReminders(): Promise<void>;
  /** Also reports the reminder that launched the app. Returns a function that unsubscribes. */
  subscribeToPresses(onPress: (id: string) => void): () => void;
}

let lastUpdate = Promise.resolve();

/** Runs updates in turn, so that one that is under way at sign-out cannot leave a reminder behind. */
function enqueueUpdate(update: () => Promise<void>): Promise<void> {
  lastUpdate = lastUpdate.then(update, update);
  return lastUpdate;
}

/**
 * Android 13 shows its permission prompt only once a channel exists. iOS ignores the call. Expo Go
 * on Android rejects it, and the library then posts each reminder on its fallback channel.
 */
async function createChannel(name: string): Promise<void> {
  const importance = Notifications.AndroidImportance.DEFAULT;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, { name, importance }).catch(
    () => null,
  );
}

async function scheduleReminder({ id, title, body, date }: Reminder): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date,
      channelId: ANDROID_CHANNEL_ID,
    },
  });
}

// Without a handler, a reminder that is due while the app is open does not show.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const reminders: Reminders = {
  async getPermission() {
    const permission = await Notifications.getPermissionsAsync();
    // Android 13 reports `denied` before it has asked.
    return !permission.granted && permission.canAskAgain ? 'undetermined' : permission.status;
  },

  async requestPermission(channelName) {
    await createChannel(channelName);
    const permission = await Notifications.requestPermissionsAsync();
    return permission.granted;
  },

  replaceReminders: (channelName, newReminders) =>
    enqueueUpdate(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      const permission = await Notifications.getPermissionsAsync();
      if (permission.granted) {
        await createChannel(channelName);
        await Promise.all(newReminders.map(scheduleReminder));
      }
    }),

  cancelAllReminders: () =>
    enqueueUpdate(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    }),

  subscribeToPresses(onPress) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      if (response) {
        Notifications.clearLastNotificationResponse();
        onPress(response.notification.request.identifier);
      }
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
