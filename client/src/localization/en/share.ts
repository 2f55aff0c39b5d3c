import type { share as korean } from '../ko/share';
import type { Translation } from '../translation';

export const share: Translation<typeof korean> = {
  errors: {},
  notifications: {},
  statuses: {},
};
