export const DICTIONARY_ERROR_CODES = [] as const;

export const DICTIONARY_NOTIFICATION_TYPES = [] as const;
