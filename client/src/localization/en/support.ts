import * as labels from '@holgabun/contracts/common/english-labels';
import type { support as korean } from '../ko/support';
import type { Translation } from '../translation';

export const support: Translation<typeof korean> = {
  notifications: {
    support_ticket_answered: 'Support answered your inquiry.',
    support_ticket_expired:
      'We’re sorry we didn’t answer in time. If you still need help, write again or call us.',
  },
  statuses: {
    support_ticket: labels.ticketStatuses,
  },
  title: 'Help',
  profileHint: 'Find an answer, call or write to us',
  deskName: 'Holgabun support',
  contact: 'Contact support',
  call: 'Call us',
  ask: 'Write to us',
  askHint: 'Send text and photos, and a person answers',
  askAboutRecord: 'Get help with this',
  askWithPhoto: 'Ask with a photo',
  commonQuestions: 'Common questions',
  questions: {
    label: {
      question: 'Do I have to print a sticker?',
      answer:
        'No. Write the reservation number in large letters on paper, tape it to each item, and put the items out on your date.',
    },
    missedCollection: {
      question: 'My item was not collected',
      answer:
        'Open the order to see the expected collection date and any reason from the crew. If that date has passed, tell us from the same screen.',
    },
    changeOrder: {
      question: 'Can I change the date or the items?',
      answer:
        'Yes, from the order. The reservation number stays the same. After 6 pm on the day before, ask us to move the date.',
    },
    refund: {
      question: 'Do I get a refund if I cancel?',
      answer:
        'You can cancel a sticker at any time until its item is collected. The money returns the way you paid.',
    },
    unlistedItem: {
      question: 'My item is not in the list',
      answer:
        'Choose the closest item in kind and size. If you are unsure, tap “Ask with a photo” under the search.',
    },
    heavyItem: {
      question: 'It is too heavy to take outside',
      answer:
        'Request a carry-out on Home to get quotes from partners. A quote covers the carrying, so you still need a sticker.',
    },
    appliance: {
      question: 'Do appliances need a sticker?',
      answer:
        'The national e-waste service ({{eWastePhone}}) collects large appliances, such as refrigerators and washers, for free.',
    },
    payout: {
      question: 'I was not paid for a sale',
      answer:
        'Check that you have added a payout account. If the money still has not arrived, report it from the sale and we will check with the partner.',
    },
    newPhone: {
      question: 'I have a new phone number',
      answer:
        'Change the number in Profile to keep your records. If you cannot sign in to your old account, call us.',
    },
  },
  tickets: {
    title: 'My inquiries',
    emptyTitle: 'No inquiries yet',
    emptyMessage: 'If you have a question or a problem, use the button below.',
  },
  form: {
    text: 'Your question',
    textPlaceholder: 'Tell us what you need help with',
    textHint: 'Leave out ID and card numbers.',
    recordAttached: 'The record you were viewing is attached, so you need not type its number.',
    itemHint: 'Send a photo of the whole item and its rough size. We will find its fee for you.',
    itemQuestion: 'Which item should I choose for “{{itemName}}”?',
    submit: 'Send',
  },
  ticket: {
    introduction: 'We answer inquiries in order, and will tell you when yours is answered.',
    openRecord: 'View the record',
    close: 'This is solved',
    closedHint: 'This inquiry is closed. Send a message to reopen it.',
  },
  suggestion: {
    title: 'Suggested item',
    add: 'Add to order',
    noAddress: 'Add an address in this district first.',
  },
};
