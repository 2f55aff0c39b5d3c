import type { partners as korean } from '../ko/partners';
import type { Translation } from '../translation';

export const partners: Translation<typeof korean> = {
  errors: {},
  notifications: {},
  statuses: {},
};
