import * as labels from '@holgabun/contracts/common/english-labels';
import type { donations as korean } from '../ko/donations';
import type { Translation } from '../translation';

export const donations: Translation<typeof korean> = {
  errors: {
    TAX_ID_REQUIRED: 'A receipt needs your resident registration number.',
    CHARITY_DETAILS_REQUIRED: 'The charity’s details have not been entered yet.',
  },
  notifications: {
    donation_collected: 'Your donation has been collected. Thank you.',
    donation_reopened: 'Your donation was marked collected by mistake. It is booked again.',
    donation_receipted: 'Your donation receipt for {{amountKrw}} is ready.',
    donation_rescheduled: 'Your donation pickup is now on {{date}}.',
    donation_receipt_voided: 'Receipt {{receiptNo}} was voided. Please do not submit it.',
    donation_cancelled: 'Your donation pickup was cancelled. See the reason.',
  },
  statuses: {
    donation: labels.donationStatuses,
  },
  title: 'Donate',
  goods: 'Goods',
  kinds: labels.donationKinds,
  acceptedItems: {
    clothes: 'Clean clothes, shoes and bags that are ready to wear',
    books: 'Unmarked books, children’s books and sets',
  },
  refusedItems: {
    clothes: 'Stained or torn clothes, used underwear and uniforms',
    books: 'Magazines, used workbooks, and wet or torn books',
  },
  form: {
    goodsHeading: 'What are you giving?',
    boxes: 'Boxes',
    boxesHint: 'Light enough for one person',
    charityHint:
      'Pickup is free. Your receipt follows once the charity has inspected and valued the goods.',
    submit: 'Book donation',
    withReceipt: 'Book with a receipt',
    withoutReceipt: 'Book without a receipt',
    success: 'Donation booked',
  },
  stages: {
    booked: {
      title: 'Pickup {{date}}',
      message: 'Write “기부” on the boxes and leave them at your door.',
    },
    inspecting: {
      title: 'The goods are being valued',
      message: 'We’ll tell you when your receipt is ready.',
    },
    collected: { title: 'Donation received', message: 'Thank you for giving.' },
    receipted: {
      title: 'Your receipt is ready',
      message: 'Submit it with your tax settlement or return for {{year}}.',
    },
    cancelled: { title: 'Donation cancelled', message: 'Book again whenever you are ready.' },
  },
  receipt: {
    question: 'Would you like a tax receipt?',
    description: 'A deduction needs your legal name and registration number.',
    donorName: 'Legal name',
    donorNamePlaceholder: 'As on your ID card',
    editName: 'Change the name',
    nameHint: 'You can change it until the receipt is issued.',
    nameUnavailable: 'Shown only while you are online.',
    pending: 'Pending donation receipt',
    pendingAtDeletion: 'It will never be issued. Wait for it if you need the tax deduction.',
    notRequested: 'You booked without a receipt. You can still ask for one.',
    request: 'Ask for a receipt',
    submit: 'Send request',
    requestSuccess: 'Receipt requested',
    valuation: 'Valuation',
    number: 'Receipt number',
    open: 'Open receipt',
  },
  cancel: {
    action: 'Cancel donation',
    question: 'Cancel this donation?',
    message: 'Cancelling costs nothing.',
    success: 'Donation cancelled',
  },
  list: {
    title: 'Your donations',
    totalsTitle: 'Totals by tax year',
    year: '{{year}} · {{count}} receipts',
    year_one: '{{year}} · 1 receipt',
    totalsHint: 'A donation counts in the year of its collection.',
    donate: 'Donate',
    emptyTitle: 'No donations yet',
    emptyMessage: 'Give clothes or books that you no longer need, and get a tax receipt.',
  },
};
