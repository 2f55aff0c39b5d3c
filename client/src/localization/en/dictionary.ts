import type { dictionary as korean } from '../ko/dictionary';
import type { Translation } from '../translation';

export const dictionary: Translation<typeof korean> = {
  errors: {},
  notifications: {},
  statuses: {},
};
