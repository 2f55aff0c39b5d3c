import type { Reminders } from '../../src/services/device/reminders';

export const reminders: Reminders = {
  scheduleReminder: async (reminder) => console.info('Reminder scheduled', reminder),
  cancelReminder: async (id) => console.info('Reminder cancelled', id),
  cancelAllReminders: async () => console.info('All reminders cancelled'),
};
