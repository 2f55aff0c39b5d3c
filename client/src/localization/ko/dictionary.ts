export const dictionary = {
  errors: {},
  notifications: {},
  statuses: {},
};
