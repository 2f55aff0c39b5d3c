export const CARRY_OUT_ERROR_CODES = ['SAME_DAY_CUTOFF_PASSED'] as const;

export const CARRY_OUT_NOTIFICATION_TYPES = [] as const;
