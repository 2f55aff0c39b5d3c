import type { home as korean } from '../ko/home';
import type { Translation } from '../translation';

export const home: Translation<typeof korean> = {
  tabs: { home: 'Home', share: 'Share', activity: 'Activity', inbox: 'Inbox', profile: 'Profile' },
  unreadTab: '{{label}}, {{count}} unread',
  greeting: 'Hi {{name}},\nwhat needs to go?',
  pickerGreeting: 'Hi {{name}},\nsee what’s free',
  search: 'How do I get rid of…',
  active: 'In progress',
  activeLoadFailed: 'Couldn’t load what’s in progress',
  showMore: 'Show {{count}} more',
  dispose: 'Get rid of something big',
  plan: {
    description:
      'Sell, give away or put out everything by moving day. Fees come back for what finds a taker.',
    start: 'List your things',
    resume: 'Continue your list',
  },
  sticker: { title: 'Disposal sticker', description: 'Pay the fee, then put it outside' },
  carryOut: { title: 'Carry-out', description: 'Compare quotes from movers' },
  nearby: { title: 'Free near you', description: 'Browse what your neighbours are giving away' },
  otherServices: 'Other ways to let go',
  services: {
    share: { title: 'Give away', description: 'Free to a neighbour' },
    sale: { title: 'Sell goods', description: 'Get bids from buyers' },
    clothes: { title: 'Sell clothes', description: 'Paid by weight' },
    donation: { title: 'Donate', description: 'With a tax receipt' },
    construction: { title: 'Construction waste', description: 'Report under 5 tonnes' },
    dictionary: { title: 'Disposal dictionary', description: 'Look up any item' },
  },
  capitalOnly: 'Available only in Seoul',
  partner: {
    approved: { title: 'Partner job board', description: 'See new requests in your regions' },
    pending: { title: 'Application under review', description: 'We’ll tell you when it’s checked' },
    rejected: { title: 'Application declined', description: 'See why, and apply again' },
    suspended: { title: 'Partner account suspended', description: 'See the reason' },
  },
  tip: {
    title: 'Appliances are collected free',
    message:
      'The national e-waste service (1599-0903) picks up one large or five small appliances at no cost.',
  },
};
