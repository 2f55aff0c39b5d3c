import type { chat as korean } from '../ko/chat';
import type { Translation } from '../translation';

export const chat: Translation<typeof korean> = {
  errors: {},
  notifications: {},
  statuses: {},
};
