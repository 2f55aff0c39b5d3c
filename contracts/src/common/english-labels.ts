import type * as korean from './korean-labels.ts';

export const banks: typeof korean.banks = {
  kookmin: 'KB Kookmin Bank',
  shinhan: 'Shinhan Bank',
  woori: 'Woori Bank',
  hana: 'Hana Bank',
  nonghyup: 'NH NongHyup Bank',
  ibk: 'Industrial Bank of Korea',
  kakao: 'KakaoBank',
  toss: 'Toss Bank',
  kbank: 'Kbank',
  sc: 'SC Bank Korea',
  citi: 'Citibank Korea',
  im: 'iM Bank',
  busan: 'Busan Bank',
  kyongnam: 'Kyongnam Bank',
  kwangju: 'Kwangju Bank',
  jeonbuk: 'Jeonbuk Bank',
  jeju: 'Jeju Bank',
  suhyup: 'Suhyup Bank',
  kdb: 'Korea Development Bank',
  post_office: 'Korea Post',
  saemaul: 'MG Saemaul Geumgo',
  credit_union: 'Credit Union',
  savings_bank: 'Savings bank',
};

export const constructionWasteTypes: typeof korean.constructionWasteTypes = {
  concrete: 'Concrete',
  wood: 'Wood',
  tile: 'Tiles',
  drywall: 'Drywall',
  wallpaper: 'Wallpaper',
  glass: 'Glass',
  metal: 'Metal',
  plastic: 'Plastic',
  insulation: 'Insulation',
  other: 'Other',
};

export const transportMethods: typeof korean.transportMethods = {
  special_bags: 'Special bags',
  hauler: 'Hauler',
};

export const wasteTypes: typeof korean.wasteTypes = {
  bulky: 'Bulky waste',
  general: 'General waste',
  recyclable: 'Recyclable',
  electronic: 'E-waste',
  food: 'Food waste',
  hazardous: 'Hazardous',
  non_combustible: 'Non-combustible',
  construction: 'Construction waste',
};

export const donationKinds: typeof korean.donationKinds = { clothes: 'Clothes', books: 'Books' };

export const timeWindows: typeof korean.timeWindows = {
  morning: '9 AM–noon',
  afternoon: 'Noon–5 PM',
  evening: '5–8 PM',
  anyTime: 'Any time',
  noneLeft: 'No times are left on this date. Choose another date.',
};

export const partnerKinds: typeof korean.partnerKinds = {
  carry_out: 'Carry-out',
  purchase: 'Used goods',
  clothes: 'Clothes',
};

export const saleCategories: typeof korean.saleCategories = {
  refrigerator: 'Fridge',
  kimchi_refrigerator: 'Kimchi fridge',
  washing_machine: 'Washer',
  dryer: 'Dryer',
  air_conditioner: 'Air conditioner',
  television: 'TV',
  microwave: 'Microwave',
  computer: 'Computer',
  other_appliance: 'Other appliance',
  sofa: 'Sofa',
  bed: 'Bed',
  wardrobe: 'Wardrobe',
  dresser: 'Chest of drawers',
  desk: 'Desk',
  dining_table: 'Dining table',
  chair: 'Chair',
  bookcase: 'Bookcase',
  other_furniture: 'Other furniture',
};

export const extraChargeStatuses: typeof korean.extraChargeStatuses = {
  pending: 'Awaiting answer',
  paid: 'Paid',
  declined: 'Declined',
  withdrawn: 'Withdrawn',
};

export const orderStatuses: typeof korean.orderStatuses = {
  pending_payment: 'Awaiting payment',
  paid: 'Paid',
  scheduled: 'Scheduled',
  collected: 'Collected',
  cancelled: 'Cancelled',
  refunded: 'Refunded',
  collection_failed: 'Not collected',
  overdue: 'Overdue',
  reported_still_here: 'Reported as still here',
  reported_taken: 'Reported as taken',
  result_undone: 'Result undone',
  rescheduled: 'Date changed',
  amended: 'Order changed',
  reopened: 'Reopened',
};

export const settlementStatuses: typeof korean.settlementStatuses = {
  reserved: 'Scheduled',
  transferred: 'Transferred',
  repaid: 'Repaid',
  offset: 'Offset',
  written_off: 'Written off',
  voided: 'Cancelled',
  reversed: 'Reversed',
};

export const sharePostStatuses: typeof korean.sharePostStatuses = {
  open: 'Available',
  reserved: 'Reserved',
  picked_up: 'Picked up',
  expired: 'Expired',
  deleted: 'Deleted',
};

export const pickupRequestStatuses: typeof korean.pickupRequestStatuses = {
  pending: 'Requested',
  accepted: 'Accepted',
  declined: 'Closed',
  done: 'Picked up',
  other_accepted: 'Declined',
  withdrawn: 'Withdrawn',
  released: 'Cancelled',
  no_show: 'No-show',
  post_expired: 'Expired',
  post_deleted: 'Post deleted',
  post_reopened: 'Available again',
  reservation_expired: 'Expired',
  closed: 'Closed',
};

export const ticketStatuses: typeof korean.ticketStatuses = {
  open: 'Awaiting answer',
  answered: 'Answered',
  closed: 'Closed',
};

export const failureReasons: typeof korean.failureReasons = {
  not_found: 'The item was not at the spot',
  wrong_size: 'The size differs from the order',
  not_accepted: 'The district does not take this item',
  other: 'There was a problem on site',
};

export const statementEntryTypes: typeof korean.statementEntryTypes = {
  charge: 'Charge',
  top_up: 'Top-up',
  cancellation: 'Refund of a cancellation',
  reduction: 'Refund of a change',
  adjustment: 'Adjustment',
};

export const recordTypes: typeof korean.recordTypes = {
  disposal_plan: 'Clear it all',
  order: 'Sticker',
  share_post: 'Free share',
  pickup_request: 'Pickup request',
  carry_out: 'Carry-out',
  sale_listing: 'Sale',
  clothes_pickup: 'Clothes',
  donation: 'Donation',
  construction_report: 'Construction',
};

export const reportReasons: typeof korean.reportReasons = {
  payment_demanded: 'Asking for money',
  prohibited_item: 'Prohibited item',
  spam: 'Advertising or spam',
  abuse: 'Abuse or harassment',
  other: 'Something else',
};

export const partnerStatuses: typeof korean.partnerStatuses = {
  pending: 'Under review',
  approved: 'Approved',
  rejected: 'Declined',
  suspended: 'Suspended',
};

export const partnerChecks: typeof korean.partnerChecks = {
  phone: 'Mobile identity',
  idDoc: 'ID document',
  record: 'Sex-offence record',
};

export const partnerDocumentTypes: typeof korean.partnerDocumentTypes = {
  id_photo: 'Representative’s ID',
  record_consent: 'Consent to the sex-offence record check',
};

export const carryOutStatuses: typeof korean.carryOutStatuses = {
  open: 'Awaiting quotes',
  quoted: 'Quotes received',
  booked: 'Booked',
  started: 'Started',
  done: 'Done',
  cancelled: 'Cancelled',
  expired: 'Expired',
  rescheduled: 'Date changed',
  extra_charge_paid: 'Extra charge paid',
  no_show: 'No-show reported',
  confirmed: 'Confirmed',
  disputed: 'Problem reported',
  price_claimed: 'Lowest price claimed',
  refunded: 'Refunded',
};

export const carryOutAccess: typeof korean.carryOutAccess = {
  floor: 'Floor {{floor}}',
  basement: 'Basement {{floor}}',
  outdoors: 'Outdoors',
  lift: 'Lift available',
  stairs: 'Stairs only',
};

export const extraWork: typeof korean.extraWork = {
  title: 'Extra work',
  needsDismantling: 'Dismantling',
  needsLadderTruck: 'Ladder truck',
};

export const claimTypes: typeof korean.claimTypes = {
  price_claim: 'Lowest-price claim',
  dispute: 'Problem report',
};

export const claimStatuses: typeof korean.claimStatuses = {
  pending: 'In review',
  approved: 'Approved',
  rejected: 'Declined',
};

const tradeStatuses = {
  collected: 'Collected',
  cancelled: 'Cancelled',
  payout_reported_missing: 'Payment reported missing',
  missed: 'Pickup missed',
  payout_still_due: 'Payment still due',
  payout_written_off: 'Closed unpaid',
  payout_resolved: 'Payment resolved',
};

export const saleListingStatuses: typeof korean.saleListingStatuses = {
  ...tradeStatuses,
  bidding: 'Taking bids',
  accepted: 'Bid accepted',
  closed_no_bid: 'Closed, no bids',
  expired: 'Expired',
  collection_scheduled: 'Collection scheduled',
  price_proposed: 'Lower price proposed',
  price_approved: 'Lower price agreed',
  price_declined: 'Lower price declined',
  released: 'Buyer released',
  payout_transferred: 'Paid',
  price_withdrawn: 'Lower price withdrawn',
};

export const clothesPickupStatuses: typeof korean.clothesPickupStatuses = {
  ...tradeStatuses,
  booked: 'Booked',
  paid: 'Paid',
  claimed: 'Partner assigned',
  unclaimed: 'No partner',
  released: 'Partner released',
  rescheduled: 'Date changed',
  weight_corrected: 'Weight corrected',
  transfer_voided: 'Payment record withdrawn',
};

export const donationStatuses: typeof korean.donationStatuses = {
  booked: 'Booked',
  collected: 'Collected',
  reopened: 'Collection undone',
  receipted: 'Receipt issued',
  rescheduled: 'Date changed',
  receipt_voided: 'Receipt voided',
  cancelled: 'Cancelled',
};

export const constructionStatuses: typeof korean.constructionStatuses = {
  submitted: 'Filed',
  accepted: 'Accepted',
  rejected: 'Rejected',
  reopened: 'In review again',
  withdrawn: 'Withdrawn',
};
