import type { fees as korean } from '../ko/fees';
import type { Translation } from '../translation';

export const fees: Translation<typeof korean> = {
  surchargeNote: 'This is a surcharge. Add the item’s own size first.',
  needsBase: 'A surcharge needs the item’s own size as well.',
  rateNote: 'Raise the quantity to cover the whole size or weight.',
  measuredItems: '{{count}} items: {{sizes}}',
  measuredItems_one: '1 item: {{sizes}}',
  remove: 'Remove {{label}}',
  severalFees:
    'The district lists several fees for the same item. An underpaid item is not collected, so ask the district which one applies.',
  closedSale: {
    title: 'Stickers are not sold here',
    message: 'Apply to {{district}} directly, or try another way to part with your items.',
  },
  unlistedAppliance: {
    title: 'Not in this district’s fee table',
    message: 'Choose a similar item only if the free collection cannot take it.',
  },
  assistant: {
    open: 'Find my size',
    openFor: 'Find my size: {{name}}',
    variant: 'Which kind is it?',
    standardVariant: 'Standard',
    changeVariant: 'Choose another kind',
    invalidNumber: 'Enter a number above 0 and up to 100,000.',
    invalidCount: 'Enter a whole number.',
    noRow: 'The fee table has no row for this size. Ask the district, then choose from the list.',
    noRowInVariant:
      'This kind has no row for this size. Look at the other kinds, or ask the district.',
    matchingRows: 'Several rows fit',
    sectionCount: 'Sections',
    parts: 'Is anything going with it?',
    partsHint: 'This district has a separate fee for these.',
    partSize: 'Size',
    partQty: 'Quantity',
    needsPartSize: 'Choose a size for each checked part.',
    tooLarge: 'One row holds a quantity of up to {{limit}}. Split this over several orders.',
    add: 'Add · {{total}}',
    showList: 'Choose from the list',
  },
  units: {
    cm: 'cm',
    m2: 'm²',
    liter: 'L',
    kg: 'kg',
    inch: 'inches',
    person: 'people',
    count: 'in all',
  },
  questions: {
    width: {
      label: 'How wide is it?',
      hint: 'Measure the front, from the left edge to the right.',
    },
    height: {
      label: 'How tall is it?',
      hint: 'Measure from the floor to the top.',
    },
    depth: {
      label: 'How deep is it?',
      hint: 'Measure front to back. For a flat item such as a door, measure top to bottom.',
    },
    length: {
      label: 'How long is it?',
      hint: 'Measure the long side from end to end.',
    },
    longest_side: {
      label: 'How long is its longest side?',
      hint: 'Take the largest of its width, depth and height.',
    },
    short_side: {
      label: 'How long is its shorter side?',
      hint: 'Measure the shorter edge of its largest face.',
    },
    several_sides: {
      label: 'How long are its sides?',
      hint: 'Measure its width and its height.',
    },
    diameter: {
      label: 'What is its diameter?',
      hint: 'Measure through the centre at the widest point.',
    },
    diagonal: {
      label: 'How long is its diagonal?',
      hint: 'Measure from one corner to the opposite one.',
    },
    thickness: {
      label: 'How thick is it?',
      hint: 'Lay it flat and measure from the bottom to the top.',
    },
    tiers: {
      label: 'How many tiers does it have?',
      hint: 'Count the drawers or shelves from top to bottom.',
    },
    burners: {
      label: 'How many burners does it have?',
      hint: 'Count the places for a pot.',
    },
    sections: {
      label: 'How many sections does it have?',
      hint: 'Count the parts that separate or fold.',
    },
    cm: {
      label: 'How large is it?',
      hint: 'The fee table names no side, so measure the longest.',
    },
    m2: {
      label: 'What is its area?',
      hint: 'Multiply its two sides in metres. For a heater or air conditioner, use the room area on its label. 1 pyeong is 3.3 m².',
    },
    liter: {
      label: 'What is its capacity?',
      hint: 'Look for a label inside the door or on the side. 1 m³ is 1,000 L.',
    },
    kg: {
      label: 'How many kilograms is it?',
      hint: 'For a washer or container, use the capacity on its label. Otherwise use its weight. 1 t is 1,000 kg.',
    },
    inch: {
      label: 'How many inches is it?',
      hint: 'Use the size on its label. For a screen, divide the diagonal in cm by 2.54.',
    },
    person: {
      label: 'How many people is it for?',
      hint: 'Count its seats or sleeping places. A single bed is usually for 1, and a double or queen for 2.',
    },
    count: {
      label: 'How many pieces are there?',
      hint: 'Count the pieces that you put out together.',
    },
  },
  terms: {
    sections:
      '쪽 (or 짝) is one section that stands by itself. A wardrobe of three units is 3 sections. Measure one of them.',
    singlePedestal: '편수 is a desk with drawers on one side.',
    doublePedestal: '양수 is a desk with drawers on both sides.',
  },
  parts: {
    mattress: 'Mattress',
    bed_frame: 'Bed frame',
    headboard: 'Headboard',
    glass: 'Glass',
    mirror: 'Mirror',
    chair: 'Chairs',
    drawer: 'Drawers',
    outdoor_unit: 'Outdoor unit',
    surcharge: 'An extra with a surcharge',
  },
};
