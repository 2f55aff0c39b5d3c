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
  overdue: 'Late',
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
