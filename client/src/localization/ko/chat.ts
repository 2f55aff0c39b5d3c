export const chat = {
  errors: {},
  notifications: {},
  statuses: {},
};
