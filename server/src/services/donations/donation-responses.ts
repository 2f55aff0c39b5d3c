import type { Donation } from '@holgabun/contracts/donations/donations';
import type { DonationEntity } from './donation.entity.ts';

/** The fields that the donor and the operator both see. */
export function toDonationFields({
  encryptedDonorName,
  createdAt,
  ...fields
}: DonationEntity): Omit<Donation, 'receiptUrl'> {
  return { ...fields, createdAt: createdAt.toISOString() };
}
