export const inbox = {
  errors: {},
  notifications: {},
  statuses: {},
};
