export const sales = {
  errors: {},
  notifications: {},
  statuses: {},
};
