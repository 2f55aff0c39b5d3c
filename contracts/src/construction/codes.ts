export const CONSTRUCTION_ERROR_CODES = [
  'WEIGHT_LIMIT_EXCEEDED',
  'BAG_CAPACITY_EXCEEDED',
  'OUTSIDE_CAPITAL',
  'END_DATE_BEFORE_START',
  'INVALID_VEHICLE_NO',
] as const;

export const CONSTRUCTION_NOTIFICATION_TYPES = [
  'construction_report_accepted',
  'construction_report_rejected',
  'construction_report_reopened',
] as const;
