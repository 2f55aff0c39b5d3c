import type { carryOut as korean } from '../ko/carry-out';
import type { Translation } from '../translation';

export const carryOut: Translation<typeof korean> = {
  errors: {},
  notifications: {},
  statuses: {},
};
