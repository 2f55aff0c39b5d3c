import * as labels from '@holgabun/contracts/common/english-labels';
import type * as korean from '../ko/carry-out';

export const carryOut: typeof korean.carryOut = {
  description: 'Follow carry-out requests, and cancel one when needed.',
  empty: 'No request has this status. Try another.',
  request: 'Carry-out request',
  date: 'Job date',
  price: 'Price paid',
  startedAt: 'Started',
  completedAt: 'Completed',
  requestPhotos: 'Request photos',
  completionPhotos: 'Completion photos',
  extraWork: labels.extraWork,
  access: labels.carryOutAccess,
  extraCharge: 'Extra charge',
  extraChargePhotos: 'Extra charge photos',
  extraChargeStatuses: labels.extraChargeStatuses,
  overdueNotice:
    'This job is paid, and its date has passed. Call both parties. They can agree a new date or complete it in the app; otherwise cancel it for a full refund.',
  statuses: { ...labels.carryOutStatuses, overdue: 'Overdue' },
  cancel: {
    label: 'Cancel the request',
    title: 'Cancel this request?',
    description: 'Any payment is refunded in full. The resident sees the reason.',
    success: 'The request was cancelled.',
  },
};

export const claims: typeof korean.claims = {
  empty: 'Nothing has this status. Earlier cases are under All.',
  statement: 'The resident’s claim',
  response: 'Partner’s answer',
  responsePhotos: 'Partner’s photos',
  awaitingResponse:
    'The partner has until {{deadline}} to answer. Wait for them before you approve a refund.',
  noResponse: 'The partner did not answer in time.',
  evidence: 'Evidence',
  lowerPrice: 'Lower quote',
  refund: 'Refund amount',
  types: labels.claimTypes,
  descriptions: {
    price_claim: 'Check that the lower quote is for the same job, then refund the difference.',
    dispute: 'A disputed job is not settled until you decide.',
  },
  statuses: { ...labels.claimStatuses, compensated: 'Earnings restored' },
  refundDifference: {
    label: 'Refund the difference',
    title: 'Refund the difference of ₩{{amountKrw, number}}?',
    description: 'It goes to the resident’s payment method, and cannot be undone.',
    success: 'The refund was requested.',
  },
  refundDispute: {
    label: 'Approve a refund',
    title: 'How much should be refunded?',
    description: 'Up to ₩{{refundableKrw, number}}. It is deducted from the partner’s settlement.',
    success: 'The refund was requested.',
  },
  reject: {
    label: 'Decline',
    title: 'Decline this claim?',
    description: 'Nothing is refunded. The resident sees the reason.',
    success: 'The claim was declined.',
  },
  reopen: {
    label: 'Reopen',
    title: 'Reopen this claim?',
    description: 'The decision is withdrawn, and the claim is in review again.',
    success: 'The claim is in review again.',
  },
  compensate: {
    label: 'Restore earnings',
    title: 'Return ₩{{amountKrw, number}} to the partner?',
    description:
      'For a claim that was approved by mistake. The resident keeps the refund, and the company bears the cost. This cannot be undone.',
    success: 'The amount is in the partner’s next settlement.',
  },
};
