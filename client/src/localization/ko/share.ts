export const share = {
  errors: {},
  notifications: {},
  statuses: {},
};
