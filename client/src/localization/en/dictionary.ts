import * as labels from '@holgabun/contracts/common/english-labels';
import type { dictionary as korean } from '../ko/dictionary';
import type { Translation } from '../translation';

export const dictionary: Translation<typeof korean> = {
  errors: {
    STALE_WRITE: 'Someone else changed this first. Open it again.',
    SUGGESTION_LIMIT_REACHED: 'You can suggest up to {{limit}} items a day.',
  },
  notifications: {
    dictionary_suggestion_accepted:
      'The item you suggested, {{itemName}}, is now in the dictionary.',
  },
  title: 'Disposal dictionary',
  wasteTypes: labels.wasteTypes,
  search: {
    label: 'Search for an item',
    placeholder: 'What has to go?',
    recent: 'Recent searches',
    clearRecent: 'Clear all',
    searchAgain: 'Search for {{text}} again',
    common: 'Common when moving',
    tip: 'Search in English or Korean. Open an item to see its Korean name.',
    partialMatch:
      'No exact match. This item has a similar name, but yours may be handled differently.',
    noMatch: 'No match',
    noMatchMessage: 'Try another name, or tell us what to add to the dictionary.',
  },
  suggestion: {
    title: 'Suggest an item',
    name: 'Item name',
    note: 'Size or material (optional)',
    notePlaceholder: 'e.g. wood and steel, about 1 m tall',
    submit: 'Send suggestion',
    sent: 'Suggestion sent',
    sentMessage: 'We’ll let you know when it is in the dictionary.',
  },
  entry: {
    steps: 'How to throw it away',
    conditions: 'When the answer changes',
    disclaimer:
      'Rules and collection days differ by district. Your community centre or building office has the final word.',
  },
  eWaste: {
    title: 'Appliances can go for free',
    message:
      'The national e-waste service collects one large or five small appliances from your home at no charge.',
    terms:
      'Small appliances can go along with a large one. Stripped ones, and built-in ones that are still installed, are refused.',
    call: 'Call {{phone}}',
  },
  options: {
    title: 'Your options',
    groups: { earning: 'Get paid', free: 'No cost', charged: 'For a fee' },
    free: 'Free',
    about: 'About {{amount}}',
    sale: {
      title: 'Sell it',
      description: 'Buyers bid for 48 hours and collect it themselves',
      typicalDescription: 'Median of {{count}} recent sales in “{{category}}”',
      noPartner: 'No buyer covers {{district}} yet, so you may get no bids',
      noPrice: 'Get bids',
    },
    clothesSale: {
      title: 'Sell clothes',
      description: 'Weighed at your door and paid to your account',
      price: '{{amount}} per kg',
    },
    share: { title: 'Give it away', description: 'A neighbour who needs it picks it up' },
    donation: { title: 'Donate', description: 'Collected from your home, with a tax receipt' },
    eWaste: {
      title: 'E-waste pickup',
      singleDescription: 'Call {{phone}} and they collect even one from your home',
      bundleDescription: 'Gather {{count}} or more small appliances and call {{phone}}',
    },
    sticker: {
      title: 'Disposal sticker',
      listed: 'The fee in {{district}}. You put it outside yourself',
      item_unlisted: '{{district}} does not list this item. Choose the closest one',
      table_missing:
        'We have no fee table for {{district}} yet. Report it at your community centre, or use another option',
      address_missing: 'Add your address to see your district’s fee',
      openFeeList: 'See fee table',
      addAddress: 'Add address',
      range: '{{min}}–{{max}}',
      sample: 'Sample fees',
      severalFees:
        'The district lists several fees for the same size. Ask your community centre which applies.',
      showAll: 'Show all {{count}}',
      related: 'Other kinds and parts',
      surcharge: '{{amount}} extra',
    },
    carryOut: {
      title: 'Carry-out',
      description: 'Movers take it outside. The sticker is extra',
      typicalDescription: 'Median of {{count}} recent jobs in {{district}}. The sticker is extra',
      noPrice: 'Get quotes',
    },
    constructionReport: {
      title: 'Construction waste report',
      description: 'For under 5 tonnes in Seoul. Sacks and hauling are extra',
      noPrice: 'File a report',
    },
  },
};
