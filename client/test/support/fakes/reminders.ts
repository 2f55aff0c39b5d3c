import type { Reminder } from '../../../src/services/device/reminders';

export function createFakeReminders() {
  const pressListeners = new Set<(id: string) => void>();
  let scheduledReminders: Reminder[] = [];
  return {
    listScheduled: () => scheduledReminders,
    pressReminder: (id: string) => pressListeners.forEach((listener) => listener(id)),
    getPermission: async () => 'granted' as const,
    requestPermission: async () => true,
    async replaceReminders(_channelName: string, reminders: Reminder[]) {
      scheduledReminders = reminders;
    },
    async cancelAllReminders() {
      scheduledReminders = [];
    },
    subscribeToPresses(listener: (id: string) => void) {
      pressListeners.add(listener);
      return () => void pressListeners.delete(listener);
    },
  };
}
