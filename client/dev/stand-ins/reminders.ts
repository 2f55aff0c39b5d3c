import type { Reminders } from '../../src/services/device/reminders';

/** The browser shows no reminders. It lists them in the console. */
export const reminders: Reminders = {
  getPermission: async () => 'granted',
  requestPermission: async () => true,
  replaceReminders: async (channelName, newReminders) => console.info(channelName, newReminders),
  cancelAllReminders: async () => console.info('All reminders cancelled'),
  subscribeToPresses: () => () => undefined,
};
