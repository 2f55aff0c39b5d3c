export const payments = {
  errors: {},
  notifications: {},
  statuses: {},
};
