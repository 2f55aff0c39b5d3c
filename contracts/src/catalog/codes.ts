export const DICTIONARY_ERROR_CODES = [
  'DICTIONARY_NAME_TAKEN',
  'DICTIONARY_PARENT_INVALID',
  'STALE_WRITE',
  'SUGGESTION_LIMIT_REACHED',
] as const;

export const DICTIONARY_NOTIFICATION_TYPES = ['dictionary_suggestion_accepted'] as const;
