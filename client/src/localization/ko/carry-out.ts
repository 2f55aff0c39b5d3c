export const carryOut = {
  errors: {},
  notifications: {},
  statuses: {},
};
