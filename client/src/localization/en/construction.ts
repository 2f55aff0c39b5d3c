import type { construction as korean } from '../ko/construction';
import type { Translation } from '../translation';

export const construction: Translation<typeof korean> = {
  errors: {},
  notifications: {},
  statuses: {},
};
