import type { Reminder } from '../../../src/services/device/reminders';

export function createFakeReminders() {
  const remindersById = new Map<string, Reminder>();
  return {
    remindersById,
    scheduleReminder: async (reminder: Reminder) => void remindersById.set(reminder.id, reminder),
    cancelReminder: async (id: string) => void remindersById.delete(id),
    cancelAllReminders: async () => remindersById.clear(),
  };
}
