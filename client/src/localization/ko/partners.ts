export const partners = {
  errors: {},
  notifications: {},
  statuses: {},
};
