export const privacy = {
  errors: {},
  notifications: {},
  statuses: {},
};
