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
  kinds: {
    clothes: 'Clothes',
    books: 'Books',
  },
  titles: {
    clothes: 'Clothes donation',
    books: 'Book donation',
  },
  statuses: {
    booked: 'Booked',
    awaiting_valuation: 'Awaiting valuation',
    collected: 'Collected',
    receipted: 'Receipt issued',
    cancelled: 'Cancelled',
  },
  collect: {
    label: 'Mark collected',
    title: 'When was it collected?',
    description: 'This is the date on the receipt, and it decides the tax year.',
    success: 'Marked collected.',
  },
  cancel: {
    label: 'Cancel the donation',
    title: 'Cancel this donation?',
    description: 'The donor is notified and sees the reason.',
    success: 'The donation was cancelled.',
  },
  issueReceipt: {
    label: 'Issue the receipt',
    title: 'Donation receipt',
    description: 'Enter the charity’s valuation. A receipt cannot be changed once it is issued.',
    success: 'The receipt was issued.',
  },
};
