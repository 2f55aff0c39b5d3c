import * as labels from '@holgabun/contracts/common/english-labels';
import type * as korean from '../ko/donations';

export const donations: typeof korean.donations = {
  description: 'Record pickups, and issue receipts from the charity’s valuation.',
  empty: 'No donation has this status. Try another.',
  donor: 'Donor',
  legalName: 'Donor’s legal name on the receipt',
  boxes: 'Boxes',
  pickupDate: 'Requested date',
  collectedDate: 'Collection date',
  valuation: 'Valuation',
  unitPrice: 'Unit price',
  addLine: 'Add an item',
  receipt: 'Receipt',
  receiptRequested: 'Requested',
  receiptNotRequested: 'Not requested',
  downloadReceipt: 'Download the receipt',
  kinds: labels.donationKinds,
  titles: {
    clothes: 'Clothes donation',
    books: 'Book donation',
  },
  statuses: { ...labels.donationStatuses, awaiting_valuation: 'Awaiting valuation' },
  collect: {
    label: 'Mark collected',
    title: 'When was it collected?',
    description: 'This is the date on the receipt, and it decides the tax year.',
    success: 'Marked collected.',
  },
  reopen: {
    label: 'Undo collection',
    title: 'Was it marked collected by mistake?',
    description:
      'The donation is booked again for its pickup date; move the date if it has passed. The donor is notified and sees the reason.',
    success: 'The donation is booked again.',
  },
  cancel: {
    label: 'Cancel the donation',
    title: 'Cancel this donation?',
    description: 'The donor is notified and sees the reason.',
    success: 'The donation was cancelled.',
  },
  reschedule: {
    label: 'Move the date',
    title: 'When should the pickup be?',
    description: 'The donor is notified and sees the reason.',
    success: 'The date was moved.',
  },
  valuationForm: {
    label: 'Preview',
    title: 'Donation receipt',
    description: 'Enter the charity’s valuation. Nothing is issued until you confirm the preview.',
  },
  issueReceipt: {
    label: 'Issue the receipt',
    title: 'Is this receipt correct?',
    description: 'The donor can open it at once. A correction needs a new receipt number.',
    success: 'The receipt was issued.',
  },
  taxId: 'Tax ID',
  charity: 'Charity',
  voidReceipt: {
    label: 'Void the receipt',
    title: 'Void this receipt?',
    description:
      'The donor is told not to use it and sees the reason. You can then issue a corrected one.',
    success: 'The receipt was voided.',
  },
  register: {
    title: 'Issued receipts',
    description:
      'Every receipt of the last five years, including voided ones and those of deleted accounts.',
    empty: 'No receipt matches. Change the number or the date.',
    receiptNo: 'Receipt no.',
    issuedAt: 'Issued',
    valid: 'Valid',
    voided: 'Voided',
    viewDonation: 'View the donation',
    allDonations: 'All donations',
    voidWithoutDonor:
      'The donor deleted their account, so they cannot be told and it cannot be reissued. It is stamped void.',
  },
};
