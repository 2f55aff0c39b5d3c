import type { payments as korean } from '../ko/payments';
import type { Translation } from '../translation';

export const payments: Translation<typeof korean> = {
  errors: {},
  notifications: {},
  statuses: {},
};
