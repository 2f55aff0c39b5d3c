import type { donations as korean } from '../ko/donations';
import type { Translation } from '../translation';

export const donations: Translation<typeof korean> = {
  errors: {},
  notifications: {},
  statuses: {},
};
