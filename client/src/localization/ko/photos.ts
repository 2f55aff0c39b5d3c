export const photos = {
  errors: {},
  notifications: {},
  statuses: {},
};
