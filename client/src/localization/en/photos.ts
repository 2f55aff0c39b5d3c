import type { photos as korean } from '../ko/photos';
import type { Translation } from '../translation';

export const photos: Translation<typeof korean> = {
  errors: {},
  notifications: {},
  statuses: {},
};
