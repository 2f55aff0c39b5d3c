import type { StatusChange } from '@holgabun/contracts/common/status-history';
import type { Donation, IssuedReceipt } from '@holgabun/contracts/donations/donations';
import type { DonationReceiptEntity } from './donation-receipt.entity.ts';
import type { DonationEntity } from './donation.entity.ts';

/** The fields that the donor and the operator both see. */
export function toDonationFields({
  encryptedDonorName,
  createdAt,
  ...fields
}: DonationEntity): Omit<Donation, 'receiptUrl'> {
  return { ...fields, createdAt: createdAt.toISOString() };
}

export function toIssuedReceipt(receipt: DonationReceiptEntity): IssuedReceipt {
  const { id, receiptNo, donationId, amountKrw, issuedAt, voidedAt, voidReason } = receipt;
  return {
    id,
    receiptNo,
    donationId,
    amountKrw,
    issuedAt: issuedAt.toISOString(),
    voidedAt: voidedAt?.toISOString() ?? null,
    voidReason,
  };
}

/** Names the change from `receipted` back to `collected` after its cause. */
export function toDonationHistory(changes: StatusChange[]): StatusChange[] {
  return changes.map((change, index) =>
    changes[index - 1]?.status === 'receipted' ? { ...change, status: 'receipt_voided' } : change,
  );
}
