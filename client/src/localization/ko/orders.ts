export const orders = {
  errors: {},
  notifications: {},
  statuses: {},
};
