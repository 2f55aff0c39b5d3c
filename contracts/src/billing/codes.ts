export const SETTLEMENT_ERROR_CODES = ['DEBT_WRITTEN_OFF'] as const;
