export const donations = {
  errors: {},
  notifications: {},
  statuses: {},
};
