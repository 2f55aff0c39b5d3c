import { formatPhone } from '@holgabun/contracts/common/phone';
import { formatBusinessNo } from '@holgabun/contracts/partners/business-number';
import type { BusinessDetails } from '@holgabun/contracts/partners/partners';
import type { TFunction } from 'i18next';

export function listBusinessRows(
  t: TFunction,
  details: BusinessDetails,
): { label: string; value: string }[] {
  return [
    { label: t('partners.businessName'), value: details.businessName },
    { label: t('partners.businessNo'), value: formatBusinessNo(details.businessNo) },
    { label: t('common.address'), value: details.businessAddress },
    { label: t('partners.businessPhone'), value: formatPhone(details.businessPhone) },
    { label: t('partners.businessEmail'), value: details.businessEmail },
    { label: t('partners.mailOrderNo'), value: details.mailOrderNo },
    {
      label: t('partners.services'),
      value: details.kinds.map((kind) => t(`partners.kinds.${kind}`)).join(', '),
    },
  ];
}
