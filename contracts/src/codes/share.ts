export const SHARE_ERROR_CODES = [] as const;

export const SHARE_NOTIFICATION_TYPES = [] as const;
