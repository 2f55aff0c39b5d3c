import * as labels from '@holgabun/contracts/common/english-labels';
import type * as korean from '../ko/trades';

export const trades: typeof korean.trades = {
  seller: 'Seller',
  visit: 'Visit',
  date: 'New date',
  timeWindow: 'Time',
  payout: 'Payout',
  statuses: { ...labels.saleListingStatuses, ...labels.clothesPickupStatuses },
  reschedule: {
    label: 'Move the date',
    title: 'When should the pickup be?',
    description: 'The seller and the partner are notified and see the reason.',
    success: 'The date was moved.',
  },
  cancel: {
    label: 'Cancel the sale',
    title: 'Cancel this sale?',
    description:
      'Check that the partner has not taken the goods. Both sides are notified and see the reason.',
    success: 'The sale was cancelled.',
  },
};

export const saleListings: typeof korean.saleListings = {
  description: 'Appliances and furniture that residents sell to partners.',
  empty: 'No listing has this status. Try another.',
  brand: 'Brand',
  age: 'Years in use',
  condition: 'Grade',
  notes: 'Notes',
  bidCount: 'Bids',
  closesAt: 'Bidding ends',
  price: 'Price',
  proposedPrice: 'Proposed price',
  categories: labels.saleCategories,
  statuses: labels.saleListingStatuses,
};

export const clothesPickups: typeof korean.clothesPickups = {
  description: 'Used clothes that partners collect and pay for by weight.',
  empty: 'No pickup has this status. Try another.',
  bags: 'Bags',
  estimatedWeight: 'Estimate',
  actualWeight: 'Weight',
  correctedWeight: 'Correct weight (kg)',
  rate: 'Rate per kg',
  statuses: labels.clothesPickupStatuses,
  newAmount: 'The payout becomes {{amount}}.',
  farFromEstimate:
    'This is far from the seller’s estimate of {{estKg}} kg. Check the decimal point.',
  correctWeight: {
    label: 'Correct the weight',
    title: 'What did the clothes weigh?',
    description: 'The seller and the partner are notified and see the reason.',
    success: 'The weight was corrected.',
  },
};

export const payouts: typeof korean.payouts = {
  description: 'Payments to sellers that are reported missing or overdue. Check with both sides.',
  empty: 'No payout has this status. Try another.',
  seller: 'Seller',
  collectedAt: 'Collected',
  transferredAt: 'Transfer recorded',
  notTransferred: 'None',
  reportedAt: 'Reported',
  statuses: {
    due: 'Due',
    transferred: 'Transferred',
    missing: 'Missing',
    overdue: 'Overdue',
    resolved: 'Confirmed paid',
    written_off: 'Written off',
  },
  dueAt: 'Due by',
  bankAccount: 'Seller’s account',
  business: 'Business',
  sellerDeleted: 'The seller deleted their account. Their details are kept until this is settled.',
  transferUnconfirmed:
    'The seller deleted their account and cannot report this transfer as missing. Ask them whether it arrived, then record the result.',
  partnerDeleted:
    'The partner deleted their account and cannot pay in the app. Give them the seller’s account, then record the result.',
  paid: {
    label: 'Confirm paid',
    title: 'Does the seller have the money?',
    description: 'Confirm only after the money has arrived. Both sides see what you write.',
    success: 'Recorded as paid.',
  },
  stillDue: {
    label: 'Still due',
    title: 'By when will the partner pay?',
    description:
      'A recorded transfer is cleared, and the payout is overdue after this date. Both sides see what you write.',
    success: 'The new deadline was recorded.',
  },
  writtenOff: {
    label: 'Write off',
    title: 'Close this without payment?',
    description:
      'The details of a deleted seller or partner are erased permanently. Both sides see what you write.',
    success: 'The payout was written off.',
  },
};
