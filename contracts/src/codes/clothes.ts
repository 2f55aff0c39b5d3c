export const CLOTHES_ERROR_CODES = [] as const;

export const CLOTHES_NOTIFICATION_TYPES = [] as const;
