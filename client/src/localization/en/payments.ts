import type { payments as korean } from '../ko/payments';
import type { Translation } from '../translation';

export const payments: Translation<typeof korean> = {
  errors: {
    AMOUNT_MISMATCH: 'The amount has changed. Please check the new amount.',
    PAYMENT_IN_PROGRESS: 'An earlier payment is still being confirmed. Try again shortly.',
    REFUND_EXCEEDS_PAYMENT: 'A refund can’t be more than the amount paid.',
  },
  notifications: {
    payment_returned: 'We refunded {{amountKrw}} that arrived after your request had closed.',
  },
  pay: 'Pay {{amount}}',
  payAgain: 'Retry paying {{amount}}',
  submitFree: 'Submit for free',
  pending: 'Confirming {{amount}}. You can leave this screen.',
  checkoutOpen: 'Your payment of {{amount}} is not finished.',
  abandon: 'Stop payment',
  abandonUnconfirmed: 'The payment provider is slow. We stop the payment as soon as it responds.',
  pendingRefundNote:
    'A payment of {{amount}} is in progress. If it completes, we refund it automatically.',
  failed: 'The payment did not go through. Check your payment method and try again.',
  unknownResult: 'We did not get the result. Trying again will not charge you twice.',
  reopenCheckout: 'Reopen the payment page',
  checkoutUnavailable: 'The payment page did not open. Please reopen it.',
};
