import type { clothes as korean } from '../ko/clothes';
import type { Translation } from '../translation';

export const clothes: Translation<typeof korean> = {
  errors: {},
  notifications: {},
  statuses: {},
};
