import type { inbox as korean } from '../ko/inbox';
import type { Translation } from '../translation';

export const inbox: Translation<typeof korean> = {
  errors: {},
  notifications: {},
  statuses: {},
};
