import * as labels from '@holgabun/contracts/common/english-labels';
import type { account as korean } from '../ko/account';
import type { Translation } from '../translation';

export const account: Translation<typeof korean> = {
  errors: { PAYOUT_ACCOUNT_REQUIRED: 'No payout account has been entered yet.' },
  notifications: {
    payout_account_needed: 'Add a bank account to receive {{amountKrw}}.',
    payout_transferred: 'The partner has sent you {{amountKrw}}.',
    payout_reported_missing: 'A customer reports that {{amountKrw}} did not arrive.',
    payout_still_due: '{{amountKrw}} is still due, and must be paid by {{dueDate}}.',
    payout_written_off: 'The payment of {{amountKrw}} was closed unpaid. See the reason.',
    payout_resolved: 'Holgabun has confirmed the payment.',
  },
  banks: labels.banks,
  payout: {
    title: 'Payout account',
    heading: 'Where should your money go?',
    changeHeading: 'Use another account',
    bank: 'Bank',
    bankRequired: 'Choose a bank.',
    accountNo: 'Account number',
    accountNoPlaceholder: 'Digits only',
    holderName: 'Account holder',
    privacy:
      'The number is stored encrypted. A partner who collected your goods sees it only until they have paid.',
    needed: 'You need a payout account to be paid.',
    register: 'Add an account',
    delete: 'Delete account number',
    deleteQuestion: 'Delete your payout account?',
    deleteMessage: 'You can’t be paid until you add one again.',
  },
  report: {
    action: 'The money did not arrive',
    question: 'Report a missing payment?',
    message: 'Check your bank statement first. Holgabun will then contact the partner.',
    success: 'Report sent',
    stillDueTitle: 'To be paid by {{date}}',
    writtenOffTitle: 'Why it was closed',
    openTitle: 'The payment was reported missing',
    open: {
      seller: 'Holgabun is contacting the partner. Please also check that your account is correct.',
      partner:
        'The customer has not received the money. Check your transfer and the account number.',
    },
    resolvedTitle: 'The report is resolved',
  },
  transfer: {
    copy: 'Copy account number',
    noAccount: 'We have asked the customer for an account. It will show here.',
    action: 'Record transfer',
    question: 'Have you sent {{amount}}?',
    message: 'The customer is told, and the account number is hidden.',
    success: 'Transfer recorded',
  },
  taxId: {
    title: 'Tax receipt details',
    heading: 'Which number goes on your receipts?',
    changeHeading: 'Change the number',
    label: 'Registration number',
    placeholder: '13 digits',
    hint: 'Your resident or foreign resident registration number.',
    saved: 'Saved number',
    savedCaption: 'Printed on your future receipts',
    privacy:
      'Used only for donation receipts, as the Income Tax Act requires. It is stored encrypted, and never on your phone.',
    delete: 'Delete number',
    deleteQuestion: 'Delete your number?',
    deleteMessage: 'No new receipt can be issued until you add it again. Issued receipts stay.',
  },
};
