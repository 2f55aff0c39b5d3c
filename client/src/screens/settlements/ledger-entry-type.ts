import type { SettlementEntry } from '@holgabun/contracts/billing/settlements';

type LedgerEntryType = 'job' | 'refund' | 'carriedForward' | 'compensation';

export function getLedgerEntryType({
  amountKrw,
  isCarriedForward,
  isCompensation,
}: Pick<SettlementEntry, 'amountKrw' | 'isCarriedForward' | 'isCompensation'>): LedgerEntryType {
  if (isCompensation) {
    return 'compensation';
  }
  if (isCarriedForward) {
    return 'carriedForward';
  }
  return amountKrw < 0 ? 'refund' : 'job';
}
