export const construction = {
  errors: {},
  notifications: {},
  statuses: {},
};
