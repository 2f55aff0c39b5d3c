import type { SettlementEntry } from '@holgabun/contracts/billing/settlements';

export function getLedgerEntryType({
  amountKrw,
  isCarriedForward,
}: Pick<SettlementEntry, 'amountKrw' | 'isCarriedForward'>): 'job' | 'refund' | 'carriedForward' {
  if (isCarriedForward) {
    return 'carriedForward';
  }
  return amountKrw < 0 ? 'refund' : 'job';
}
