export const addresses = {
  errors: {},
  notifications: {},
  statuses: {},
};
