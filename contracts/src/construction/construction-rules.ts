import type { StatusTransitions } from '../common/status-history.ts';

/** From this weight on, the law treats the waste of a whole project as industrial. */
export const CONSTRUCTION_WEIGHT_LIMIT_KG = 5000;

/** Nine 20 L bags of solid concrete, at 2.5 kg a litre. No real load in bags weighs more. */
export const MAX_BAGGED_WEIGHT_KG = 450;

export const CONSTRUCTION_WASTE_TYPES = [
  'concrete',
  'wood',
  'tile',
  'drywall',
  'wallpaper',
  'glass',
  'metal',
  'plastic',
  'insulation',
  'other',
] as const;
export type ConstructionWasteType = (typeof CONSTRUCTION_WASTE_TYPES)[number];

export const TRANSPORT_METHODS = ['special_bags', 'hauler'] as const;
export type TransportMethod = (typeof TRANSPORT_METHODS)[number];

export const CONSTRUCTION_REPORT_STATUSES = [
  'submitted',
  'accepted',
  'rejected',
  'withdrawn',
] as const;
export type ConstructionReportStatus = (typeof CONSTRUCTION_REPORT_STATUSES)[number];

export const CONSTRUCTION_REPORT_STATUS_TRANSITIONS: StatusTransitions<ConstructionReportStatus> = {
  submitted: ['accepted', 'rejected', 'withdrawn'],
  // An operator corrects a wrong decision by returning the report to `submitted`.
  accepted: ['withdrawn', 'submitted'],
  rejected: ['submitted'],
  withdrawn: [],
};

// A commercial plate starts with its province: 서울80바1234.
const VEHICLE_NO_PATTERN = /^(?:[가-힣]{2}\d{1,2}|\d{2,3})[가-힣]\d{4}$/;

export function isReportableWeight(weightKg: number): boolean {
  return weightKg < CONSTRUCTION_WEIGHT_LIMIT_KG;
}

export function canTransportWeight(transportMethod: TransportMethod, weightKg: number): boolean {
  return transportMethod !== 'special_bags' || weightKg <= MAX_BAGGED_WEIGHT_KG;
}

export function isValidVehicleNo(vehicleNo: string): boolean {
  return VEHICLE_NO_PATTERN.test(vehicleNo);
}
