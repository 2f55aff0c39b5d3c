import type { ConstructionReportDetail } from '@holgabun/contracts/construction';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Card,
  Notice,
  QueryBoundary,
  Screen,
  Section,
  StatusChip,
  SummaryRow,
  Text,
  Timeline,
} from '../../components/ui';
import { useDeviceServices } from '../../context/device-services-context';
import { useConstructionReport } from '../../hooks/use-construction-reports';
import { useRouteId } from '../../hooks/use-route-id';
import { showSuccessToast } from '../../services/feedback';
import { RefileButton } from './refile-button';
import { ReportSummary } from './report-summary';

const STATUS_TONES = { submitted: 'info', accepted: 'success', rejected: 'warning' } as const;

interface ReportProps {
  report: ConstructionReportDetail;
}

function ReportNumberCard({ report }: ReportProps): ReactNode {
  const { t } = useTranslation();
  const { shareText } = useDeviceServices();
  const { reportNo, siteAddress, status } = report;

  async function copyReportNo(): Promise<void> {
    await setStringAsync(reportNo);
    showSuccessToast(t('common.copied'));
  }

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
      <View className="flex-row gap-2">
        <Button
          label={t('common.copy')}
          icon="content-copy"
          variant="secondary"
          size="small"
          className="flex-1"
          onPress={copyReportNo}
        />
        <Button
          label={t('common.share')}
          icon="share-variant-outline"
          variant="secondary"
          size="small"
          className="flex-1"
          onPress={() => shareText(t('construction.shareText', { reportNo, siteAddress }))}
        />
      </View>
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
      <Section title={t('common.progress')}>
        <Card>
          <Timeline
            recordType="construction_report"
            history={report.history}
            upcomingStatuses={status === 'submitted' ? ['accepted'] : []}
            formatReason={() => null}
          />
        </Card>
      </Section>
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
    <Screen
      title={t('construction.title')}
      onRefresh={reportQuery.refetch}
      footer={reportQuery.data?.status === 'rejected' && <RefileButton report={reportQuery.data} />}
    >
      <QueryBoundary query={reportQuery}>
        {(report) => <ReportDetails report={report} />}
      </QueryBoundary>
    </Screen>
  );
}
