import { type District, DISTRICTS } from '../addresses/districts.ts';
import { DAY_MS } from '../common/seoul-time.ts';
import type { StatusTransitions } from '../common/status-history.ts';

export const MAX_BUSINESS_NAME_LENGTH = 40;
export const MAX_INTRODUCTION_LENGTH = 200;
export const MIN_PARTNER_AGE = 19;
export const MAX_RECORD_CHECK_AGE_DAYS = 90;
export const MAX_REGION_COUNT = 250;
export const MAX_DOCUMENT_BYTES = 10 * 1024 * 1024;
export const DOCUMENT_RETENTION_MS = 30 * DAY_MS;

export const PARTNER_KINDS = ['carry_out', 'purchase', 'clothes'] as const;
export type PartnerKind = (typeof PARTNER_KINDS)[number];

export const PARTNER_STATUSES = ['pending', 'approved', 'rejected', 'suspended'] as const;
export type PartnerStatus = (typeof PARTNER_STATUSES)[number];

export const PARTNER_STATUS_TRANSITIONS: StatusTransitions<PartnerStatus> = {
  pending: ['approved', 'rejected'],
  approved: ['suspended'],
  rejected: ['pending'],
  suspended: ['approved'],
};

export const PARTNER_DOCUMENT_TYPES = ['id_photo', 'record_consent'] as const;
export type PartnerDocumentType = (typeof PARTNER_DOCUMENT_TYPES)[number];

export const PARTNER_CHECKS = ['phone', 'idDoc', 'record'] as const;
export type PartnerCheck = (typeof PARTNER_CHECKS)[number];
export type PartnerVerification = Record<PartnerCheck, boolean>;

export function hasPassedAllChecks(verification: PartnerVerification): boolean {
  return PARTNER_CHECKS.every((check) => verification[check]);
}

/** Both dates are `YYYY-MM-DD`. The age changes on the birthday. */
export function isOfPartnerAge(birthDate: string, today: string): boolean {
  const latestBirthYear = Number(today.slice(0, 4)) - MIN_PARTNER_AGE;
  return birthDate <= `${latestBirthYear}${today.slice(4)}`;
}

/** A false `record` without `recordCheckDate` means that no result was recorded. */
export function hasFailedRecordCheck({
  verification,
  recordCheckDate,
}: {
  verification: PartnerVerification;
  recordCheckDate: string | null;
}): boolean {
  return !verification.record && recordCheckDate !== null;
}

/** A region is a 5-digit district code, or the 2-digit code of a whole province. */
export function getCoveringRegions(districtCode: string): string[] {
  return [districtCode.slice(0, 2), districtCode];
}

export function coversDistrict(regions: readonly string[], districtCode: string): boolean {
  return getCoveringRegions(districtCode).some((region) => regions.includes(region));
}

export function listCoveredDistricts(regions: readonly string[]): District[] {
  return DISTRICTS.filter((district) => coversDistrict(regions, district.code));
}

/** Returns the mean to two decimal places, or 0 for a partner without reviews. */
export function calculateRating(ratingSum: number, reviewCount: number): number {
  return reviewCount === 0 ? 0 : Math.round((ratingSum * 100) / reviewCount) / 100;
}
