import type { orders as korean } from '../ko/orders';
import type { Translation } from '../translation';

export const orders: Translation<typeof korean> = {
  errors: {},
  notifications: {},
  statuses: {},
};
