export const account = {
  errors: {},
  notifications: {},
  statuses: {},
};
