import type * as korean from '../ko/collections';

export const crew: typeof korean.crew = {
  selectDistrict: 'Choose a district to see today’s stops.',
  stops: 'Today’s stops',
  empty: 'There are no stops now. You can still check a number above.',
  truncated: 'Only the latest {{limit, number}} stops show. Check older ones by number.',
  refresh: 'Refresh the list',
  groups: { missed: 'Missed collections', waiting: 'Waiting for resident or clerk' },
  lookup: {
    title: 'Lookup',
    label: 'Number on the item',
    placeholder: '8 digits, or the last 4',
    submit: 'Check',
    clear: 'Close the lookup',
    last_digits: 'The last four digits match. Check the address and the items.',
    similar: 'No exact match, but this number is close. Check the address and the items.',
    noLastDigits: 'The last four digits find only open stops. Try all eight.',
    offline: 'The server can’t be reached, so this is from the last loaded list.',
  },
  verdicts: {
    valid: { title: 'Valid', advice: 'Collect if the items match.' },
    wrong_day: { title: 'Wrong day', advice: 'It was put out before its date.' },
    unpaid: { title: 'Not as ordered', advice: 'Leave it until the resident corrects the order.' },
    refunded: { title: 'Refunded', advice: 'Do not collect.' },
    collected: { title: 'Already collected', advice: 'Nothing is left under this number.' },
    unknown: { title: 'Unknown', advice: 'It was not found in your district.' },
  },
  collect: 'Collected',
  collectOthers: 'Collected the other items',
  reportLoaded: 'Report it as already loaded',
  lineResults: 'Result for each item',
  lineResultsHint: 'The resident sees each reason and photo.',
  correctSize: 'Actual size',
  correctSizeHint: 'The resident pays the difference to this size.',
  unknownSize: 'Not sure (resident picks)',
  takePhoto: 'Take a photo',
  photoAttached: 'Photo added',
  removePhoto: 'Remove',
  unreadablePhoto: 'The photo can’t be read. Take it again.',
  saveResults: 'Save results',
  storageFull:
    'Not saved: the phone’s storage is full. Remove the photo, or try again with a signal.',
  undo: 'Undo',
  recentResults: 'Recent results',
  resultCounts: '{{collectedCount}} collected · {{failedCount}} not collected',
  pendingCount: '{{pendingCount}} waiting to send. Keep this page open.',
  entryStatuses: {
    queued: 'Saved on this phone. It is sent when there is a signal.',
    undo_queued: 'It is undone when there is a signal.',
    recorded: 'The result was sent.',
    outdated: 'The order changed meanwhile, so not every result applied. Check the number again.',
    discrepancy: 'An item had been refunded. The operator has been told.',
    refused: 'The result was not recorded.',
    undo_refused: 'It could not be undone. Tell your clerk.',
  },
};

export const overdueOrders: typeof korean.overdueOrders = {
  description:
    'Orders past their expected date. “It was taken” becomes collected after 7 days unless you act.',
  empty: 'No order is overdue.',
  expectedDate: 'Expected by',
  answer: 'Resident’s answer',
  answers: { still_here: 'Still here', taken: 'It was taken', unanswered: 'No answer' },
};

export const discrepancies: typeof korean.discrepancies = {
  description: 'A crew collected these items after their refund. Decide who bears the fee.',
  empty: 'Nothing has this status. Earlier decisions are under All.',
  collectedAt: 'Collected at',
  amount: 'Refunded',
  changeDecision: 'Change decision',
  statuses: { open: 'Open', compensated: 'Company pays', waived: 'Waived', dismissed: 'Mistake' },
  decisions: {
    compensated: 'The company pays the district ₩{{amountKrw, number}}',
    waived: 'The district waives the fee',
    dismissed: 'A mistake: nothing was collected',
  },
  decide: {
    label: 'Decide',
    title: 'What happens to the fee?',
    description:
      'What the company pays is added to this month’s statement. The resident is not charged again.',
    success: 'The decision was recorded.',
  },
};
