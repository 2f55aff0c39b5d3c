import type { privacy as korean } from '../ko/privacy';
import type { Translation } from '../translation';

export const privacy: Translation<typeof korean> = {
  errors: {},
  notifications: {},
  statuses: {},
};
