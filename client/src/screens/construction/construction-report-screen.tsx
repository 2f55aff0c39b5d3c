import type { ConstructionReportDetail } from '@holgabun/contracts/construction/construction';
import { CONSTRUCTION_REPORT_STATUS_TRANSITIONS } from '@holgabun/contracts/construction/construction-rules';
import { canTransition } from '@holgabun/contracts/common/status-history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConfirmButton } from '../../components/confirm-button';
import { CopyShareButtons } from '../../components/copy-share-buttons';
import { PhotoStrip } from '../../components/photos/photo-strip';
import {
  Card,
  Notice,
  QueryScreen,
  StatusChip,
  SummaryRow,
  Text,
  TimelineSection,
} from '../../components/ui';
import {
  useConstructionReport,
  useWithdrawConstructionReport,
} from '../../hooks/use-construction-reports';
import { useRouteId } from '../../hooks/use-route-id';
import { formatDate } from '../../localization/formatters';
import { RefileButton } from './refile-button';
import { ReportSummary } from './report-summary';

const STATUS_TONES = {
  submitted: 'info',
  accepted: 'success',
  rejected: 'warning',
  withdrawn: 'neutral',
} as const;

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

function canWithdrawReport({ status }: ConstructionReportDetail): boolean {
  return canTransition(CONSTRUCTION_REPORT_STATUS_TRANSITIONS, status, 'withdrawn');
}

function WithdrawButton({ report }: ReportProps): ReactNode {
  const { t } = useTranslation();
  const withdrawMutation = useWithdrawConstructionReport(report.id);
  return (
    <ConfirmButton
      label={t('construction.withdraw.action')}
      variant="destructive"
      size="small"
      question={t('construction.withdraw.title')}
      message={t('construction.withdraw.message')}
      mutation={withdrawMutation}
    />
  );
}

function ReportDetails({ report }: ReportProps): ReactNode {
  const { t } = useTranslation();
  const { status, transportMethod, vehicleNo, putOutDate } = report;
  const nextStep = t(`construction.nextSteps.${status === 'withdrawn' ? status : transportMethod}`);
  return (
    <>
      <ReportNumberCard report={report} />
      <Notice
        tone={STATUS_TONES[status]}
        title={t(`construction.statusTitles.${status}`)}
        message={report.rejectionReason ?? nextStep}
      />
      <TimelineSection
        recordType="construction_report"
        history={report.history}
        upcomingStatuses={status === 'submitted' ? ['accepted'] : []}
        formatReason={(reason, change) => (change.status === 'reopened' ? reason : null)}
      />
      <ReportSummary report={report}>
        <SummaryRow
          label={t('construction.transport')}
          value={t(`construction.transportMethods.${transportMethod}`)}
        />
        {vehicleNo !== null && <SummaryRow label={t('construction.vehicleNo')} value={vehicleNo} />}
        {putOutDate !== null && (
          <SummaryRow label={t('construction.putOutDate')} value={formatDate(putOutDate)} />
        )}
        <PhotoStrip photos={report.photos} />
      </ReportSummary>
      {canWithdrawReport(report) && <WithdrawButton report={report} />}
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
      renderFooter={(report) => !canWithdrawReport(report) && <RefileButton report={report} />}
    >
      {(report) => <ReportDetails report={report} />}
    </QueryScreen>
  );
}
