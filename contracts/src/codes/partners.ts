export const PARTNER_ERROR_CODES = ['PARTNER_NOT_APPROVED'] as const;

export const PARTNER_NOTIFICATION_TYPES = [] as const;
