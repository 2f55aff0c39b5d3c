import { formatPhone } from '@holgabun/contracts/common/phone';
import { formatBusinessNo } from '@holgabun/contracts/partners/business-number';
import type { PartnerProfile } from '@holgabun/contracts/partners/partners';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Section, SummaryRow } from '../../components/ui';
import { formatRegions } from '../../localization/partner-text';

export function BusinessDetails({ partner }: { partner: PartnerProfile }): ReactNode {
  const { t } = useTranslation();
  const kindNames = partner.kinds.map((kind) => t(`partners.kinds.${kind}`));
  const notProvidedText = t('partners.business.notProvided');
  return (
    <Section title={t('partners.business.title')}>
      <Card>
        <SummaryRow label={t('partners.business.name')} value={partner.businessName} />
        <SummaryRow
          label={t('partners.business.representative')}
          value={partner.representativeName}
        />
        <SummaryRow
          label={t('partners.business.number')}
          value={formatBusinessNo(partner.businessNo)}
        />
        <SummaryRow label={t('partners.business.address')} value={partner.businessAddress} />
        <SummaryRow
          label={t('partners.business.phone')}
          value={formatPhone(partner.businessPhone) || notProvidedText}
        />
        <SummaryRow
          label={t('partners.business.email')}
          value={partner.businessEmail || notProvidedText}
        />
        <SummaryRow
          label={t('partners.business.mailOrderNo')}
          value={partner.mailOrderNo || notProvidedText}
        />
        <SummaryRow label={t('partners.business.kinds')} value={kindNames.join(' · ')} />
        <SummaryRow label={t('partners.regions.label')} value={formatRegions(partner.regions)} />
      </Card>
    </Section>
  );
}
