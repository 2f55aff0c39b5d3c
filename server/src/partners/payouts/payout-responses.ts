import type { Payout } from '@holgabun/contracts/billing/payouts';
import type { PayoutEntity } from './payout.entity.ts';

export function toPayout(payout: PayoutEntity): Payout {
  return {
    id: payout.id,
    recordType: payout.recordType,
    amountKrw: payout.amountKrw,
    status: payout.status,
    dueAt: payout.dueAt.toISOString(),
    transferredAt: payout.transferredAt?.toISOString() ?? null,
    reportedAt: payout.reportedAt?.toISOString() ?? null,
    resolution: payout.resolution,
    createdAt: payout.createdAt.toISOString(),
  };
}
