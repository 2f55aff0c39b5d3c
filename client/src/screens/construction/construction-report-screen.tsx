import type { ConstructionReportDetail } from '@holgabun/contracts/construction/construction';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CopyShareButtons } from '../../components/copy-share-buttons';
import {
  Card,
  Notice,
  QueryScreen,
  StatusChip,
  SummaryRow,
  Text,
  TimelineSection,
} from '../../components/ui';
import { useConstructionReport } from '../../hooks/use-construction-reports';
import { useRouteId } from '../../hooks/use-route-id';
import { RefileButton } from './refile-button';
import { ReportSummary } from './report-summary';

const STATUS_TONES = { submitted: 'info', accepted: 'success', rejected: 'warning' } as const;

interface ReportProps {
  report: ConstructionReportDetail;
}

function ReportNumberCard({ report }: ReportProps): ReactNode {
  const { t } = useTranslation();
  const { reportNo, siteAddress, status } = report;

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="label" color="muted">
          {t('construction.reportNo')}
        </Text>
        <StatusChip recordType="construction_report" status={status} />
      </View>
      <Text variant="title" selectable className="py-3 text-center tracking-wider">
        {reportNo}
      </Text>
      <CopyShareButtons
        copiedText={reportNo}
        sharedText={t('construction.shareText', { reportNo, siteAddress })}
      />
    </Card>
  );
}

function ReportDetails({ report }: ReportProps): ReactNode {
  const { t } = useTranslation();
  const { status, transportMethod, vehicleNo } = report;
  return (
    <>
      <ReportNumberCard report={report} />
      <Notice
        tone={STATUS_TONES[status]}
        title={t(`construction.statusTitles.${status}`)}
        message={report.rejectionReason ?? t(`construction.nextSteps.${transportMethod}`)}
      />
      <TimelineSection
        recordType="construction_report"
        history={report.history}
        upcomingStatuses={status === 'submitted' ? ['accepted'] : []}
        formatReason={() => null}
      />
      <ReportSummary report={report}>
        <SummaryRow
          label={t('construction.transport')}
          value={t(`construction.transportMethods.${transportMethod}`)}
        />
        {vehicleNo !== null && <SummaryRow label={t('construction.vehicleNo')} value={vehicleNo} />}
      </ReportSummary>
    </>
  );
}

export function ConstructionReportScreen(): ReactNode {
  const { t } = useTranslation();
  const reportQuery = useConstructionReport(useRouteId());
  return (
    <QueryScreen
      title={t('construction.title')}
      query={reportQuery}
      renderFooter={(report) => report.status === 'rejected' && <RefileButton report={report} />}
    >
      {(report) => <ReportDetails report={report} />}
    </QueryScreen>
  );
}
