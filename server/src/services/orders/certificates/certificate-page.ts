import { readFileSync } from 'node:fs';
import { formatDistrictName, getDistrict } from '@holgabun/contracts/addresses/districts';
import { countLineItems } from '@holgabun/contracts/catalog/fee-lines';
import { formatReservationNo } from '@holgabun/contracts/orders/reservation-number';
import Mustache from 'mustache';
import { toHashSource } from '../../../platform/http/hash-source.ts';
import { buildPageStyle } from '../../../platform/http/page-style.ts';
import type { Language } from '../../../platform/http/request-language.ts';
import { formatItemSize, formatPutOutDate } from './certificate-text.ts';
import type { Certificate } from './certificates.service.ts';
import { PAGE_TEXTS } from './page-texts.ts';

export type CertificateLookup = Certificate | 'unknown' | 'rate_limited';

const ASSET_DIRECTORY_URL = new URL('../../../../assets/certificate/', import.meta.url);
const TEMPLATE = readFileSync(new URL('page.mustache', ASSET_DIRECTORY_URL), 'utf8');
const STYLE = buildPageStyle(readFileSync(new URL('page.css', ASSET_DIRECTORY_URL), 'utf8'));

const VERDICT_STYLES = {
  valid: { tone: 'success', symbol: '✓' },
  wrong_day: { tone: 'warning', symbol: '!' },
  refunded: { tone: 'error', symbol: '✕' },
  collected: { tone: 'error', symbol: '✕' },
  unknown: { tone: 'error', symbol: '?' },
  rate_limited: { tone: 'warning', symbol: '!' },
};

export const PAGE_SECURITY_POLICY = `default-src 'none'; style-src ${toHashSource(STYLE)}; frame-ancestors 'none'`;

function describeCertificate(certificate: Certificate, language: Language): object {
  return {
    reservationNo: formatReservationNo(certificate.reservationNo),
    districtName: formatDistrictName(getDistrict(certificate.districtCode), language),
    putOutDate: certificate.putOutDate,
    putOutDateText: formatPutOutDate(certificate.putOutDate, language),
    items: certificate.items.map((item) => ({
      name: item.itemName,
      translatedName: language === 'en' ? item.englishName : null,
      size: formatItemSize(item, language),
      count: countLineItems(item),
      isCollected: item.isCollected,
    })),
  };
}

export function renderCertificatePage(lookup: CertificateLookup, language: Language): string {
  const { verdicts, ...texts } = PAGE_TEXTS[language];
  const isFound = typeof lookup !== 'string';
  const verdictName = isFound ? lookup.validity : lookup;
  return Mustache.render(TEMPLATE, {
    ...texts,
    language,
    style: STYLE,
    documentTitle: isFound ? `${texts.title} ${lookup.reservationNo}` : texts.title,
    verdict: { ...verdicts[verdictName], ...VERDICT_STYLES[verdictName] },
    certificate: isFound && describeCertificate(lookup, language),
  });
}
