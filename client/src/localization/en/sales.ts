import type { sales as korean } from '../ko/sales';
import type { Translation } from '../translation';

export const sales: Translation<typeof korean> = {
  errors: {},
  notifications: {},
  statuses: {},
};
