import type { ConstructionReport } from '@holgabun/contracts/construction/construction';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Section, SummaryRow } from '../../components/ui';
import { formatDate, formatWeight } from '../../localization/formatters';

interface ReportSummaryProps {
  report: Pick<
    ConstructionReport,
    'siteAddress' | 'startDate' | 'endDate' | 'wasteTypes' | 'weightKg'
  >;
  /** Further rows. */
  children?: ReactNode;
}

export function ReportSummary({ report, children }: ReportSummaryProps): ReactNode {
  const { t } = useTranslation();
  const wasteTypeNames = report.wasteTypes.map((type) => t(`construction.wasteTypes.${type}`));
  return (
    <Section title={t('construction.summary')}>
      <Card>
        <SummaryRow label={t('construction.site')} value={report.siteAddress} />
        <SummaryRow label={t('construction.startDate')} value={formatDate(report.startDate)} />
        <SummaryRow label={t('construction.endDate')} value={formatDate(report.endDate)} />
        <SummaryRow label={t('construction.wasteTypesLabel')} value={wasteTypeNames.join(', ')} />
        <SummaryRow label={t('construction.weight')} value={formatWeight(report.weightKg)} />
        {children}
      </Card>
    </Section>
  );
}
