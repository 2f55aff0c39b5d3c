export const DONATION_ERROR_CODES = ['TAX_ID_REQUIRED'] as const;

export const DONATION_NOTIFICATION_TYPES = [] as const;
