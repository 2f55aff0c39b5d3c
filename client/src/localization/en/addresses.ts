import type { addresses as korean } from '../ko/addresses';
import type { Translation } from '../translation';

export const addresses: Translation<typeof korean> = {
  errors: {},
  notifications: {},
  statuses: {},
};
