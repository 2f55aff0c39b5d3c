export const clothes = {
  errors: {},
  notifications: {},
  statuses: {},
};
