import * as labels from '@holgabun/contracts/common/english-labels';
import type { activity as korean } from '../ko/activity';
import type { Translation } from '../translation';

export const activity: Translation<typeof korean> = {
  title: 'Activity',
  stateFilter: 'Status',
  states: { all: 'All', active: 'Active', finished: 'Past' },
  typeFilter: 'Service',
  allTypes: 'All services',
  types: labels.recordTypes,
  pendingActions: {
    pay: 'Finish paying',
    put_out: 'Put it out with the number on it',
    reschedule: 'Choose a new date',
    choose_quote: 'Choose a quote',
    answer_date_proposal: 'Answer the proposed date',
    answer_extra_charge: 'Answer the extra charge',
    confirm_completion: 'Check the finished job',
    choose_bid: 'Review the bids',
    answer_price: 'Answer the new price',
    choose_picker: 'Choose who gets it',
    confirm_pickup: 'Confirm the pickup',
  },
  orderTitle: '{{title}} and {{count}} more',
  clothesTitle: '{{count}} bags of clothes',
  clothesTitle_one: '{{count}} bag of clothes',
  donationTitle: '{{kind}}, {{count}} boxes',
  donationTitle_one: '{{kind}}, {{count}} box',
  empty: {
    title: 'Nothing here yet',
    message: 'Everything you dispose of, give away or sell is listed here.',
    action: 'Browse services',
  },
  noMatch: {
    title: 'Nothing matches',
    message: 'Try another status or service.',
    action: 'Show everything',
  },
};
