export const SALE_ERROR_CODES = [] as const;

export const SALE_NOTIFICATION_TYPES = [] as const;
