import type { account as korean } from '../ko/account';
import type { Translation } from '../translation';

export const account: Translation<typeof korean> = {
  errors: {},
  notifications: {},
  statuses: {},
};
