import {
  DISTRICTS,
  formatDistrictName,
  type Province,
  PROVINCES,
} from '@holgabun/contracts/addresses/districts';
import { formatItemsTitle } from '@holgabun/contracts/carry-out/item-list';
import type { JobSummary } from '@holgabun/contracts/partners/job-board';
import { formatWeight } from './formatters';
import { getLanguage, i18n } from './i18n';
import { formatSaleAge, formatSaleGrade, formatSaleTitle } from './trade-text';

export function formatProvince(province: Province): string {
  return getLanguage() === 'ko' ? province.shortName : province.englishName;
}

export function formatRegions(regions: readonly string[]): string {
  const provinceNames = PROVINCES.filter(({ code }) => regions.includes(code)).map((province) =>
    i18n.t('partners.regions.wholeProvince', { province: formatProvince(province) }),
  );
  const districtNames = DISTRICTS.filter(({ code }) => regions.includes(code)).map((district) =>
    formatDistrictName(district, getLanguage()),
  );
  return [...provinceNames, ...districtNames].join(' · ');
}

function formatFloor(floor: number): string {
  if (floor === 0) {
    return i18n.t('carryOut.access.outdoors');
  }
  return i18n.t(floor < 0 ? 'carryOut.access.basement' : 'carryOut.access.floor', {
    floor: Math.abs(floor),
  });
}

export function formatAccess({ floor, hasLift }: { floor: number; hasLift: boolean }): string {
  return `${formatFloor(floor)} · ${i18n.t(hasLift ? 'carryOut.access.lift' : 'carryOut.access.stairs')}`;
}

export function formatExtraWork(work: {
  needsDismantling: boolean;
  needsLadderTruck: boolean;
}): string {
  const names = (['needsDismantling', 'needsLadderTruck'] as const).filter((name) => work[name]);
  return names.map((name) => i18n.t(`carryOut.extraWork.${name}`)).join(' · ');
}

export function describeJob(summary: JobSummary): { title: string; detail: string } {
  switch (summary.kind) {
    case 'carry_out':
      return {
        title: formatItemsTitle(summary.items) || i18n.t('partners.kinds.carry_out'),
        detail: [formatAccess(summary), formatExtraWork(summary)].filter(Boolean).join(' · '),
      };
    case 'purchase':
      return {
        title: `${summary.brand} ${formatSaleTitle(summary)}`.trim(),
        detail: `${formatSaleAge(summary.ageYears)} · ${formatSaleGrade(summary.condition)}`,
      };
    case 'clothes':
      return {
        title: i18n.t('partners.job.clothesTitle', { count: summary.bags }),
        detail: i18n.t('partners.job.clothesDetail', { weight: formatWeight(summary.estKg) }),
      };
  }
}
