import type { OperatorConstructionReportDetail } from '@holgabun/contracts/construction/construction';
import { CONSTRUCTION_REPORT_STATUS_TRANSITIONS } from '@holgabun/contracts/construction/construction-rules';
import { canTransition } from '@holgabun/contracts/common/status-history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  acceptConstructionReport,
  rejectConstructionReport,
  reopenConstructionReport,
} from '../../api/construction';
import { Contact } from '../../components/contact';
import { Detail, DetailList } from '../../components/details';
import { ConfirmButton } from '../../components/dialogs/confirm-button';
import { Dialog } from '../../components/dialogs/dialog';
import { ReasonButton } from '../../components/dialogs/reason-button';
import { PhotoGallery } from '../../components/photo-gallery';
import { Timeline } from '../../components/timeline';
import { useCloseOnDecision } from '../../hooks/use-close-on-decision';
import { useFormatters } from '../../hooks/use-formatters';
import { ConstructionStatusBadge } from './construction-status-badge';

function ReportActions({ report }: { report: OperatorConstructionReportDetail }): ReactNode {
  const { t } = useTranslation();
  if (report.status === 'submitted') {
    return (
      <>
        <ReasonButton
          variant="destructive"
          texts={t('construction.reject', { returnObjects: true })}
          onConfirm={(request) => rejectConstructionReport(report.id, request)}
        />
        <ConfirmButton
          variant="primary"
          texts={t('construction.accept', { returnObjects: true })}
          onConfirm={() => acceptConstructionReport(report.id)}
        />
      </>
    );
  }
  const isAccountDeleted = report.phone === null;
  if (
    isAccountDeleted ||
    !canTransition(CONSTRUCTION_REPORT_STATUS_TRANSITIONS, report.status, 'submitted')
  ) {
    return null;
  }
  return (
    <ReasonButton
      key="reopen"
      texts={t('construction.reopen', { returnObjects: true })}
      onConfirm={(request) => reopenConstructionReport(report.id, request)}
    />
  );
}

export function ConstructionReportDialog({
  report,
  onClose,
}: {
  report: OperatorConstructionReportDetail;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatters();
  useCloseOnDecision(report.status, onClose);

  return (
    <Dialog
      title={report.reportNo}
      badge={<ConstructionStatusBadge status={report.status} />}
      width="medium"
      actions={<ReportActions report={report} />}
      onClose={onClose}
    >
      <DetailList>
        <Detail label={t('common.reporter')}>
          <Contact userId={report.userId} name={report.displayName} phone={report.phone} />
        </Detail>
        <Detail label={t('construction.site')}>{report.siteAddress}</Detail>
        <Detail label={t('construction.period')}>
          {formatDate(report.startDate)} – {formatDate(report.endDate)}
        </Detail>
        <Detail label={t('construction.putOutDate')}>
          {report.putOutDate && formatDate(report.putOutDate)}
        </Detail>
        <Detail label={t('construction.waste')}>
          {report.wasteTypes
            .map((wasteType) => t(`construction.wasteTypes.${wasteType}`))
            .join(', ')}
        </Detail>
        <Detail label={t('construction.weight')}>
          {t('construction.weightKg', { weightKg: report.weightKg })}
        </Detail>
        <Detail label={t('construction.transport')}>
          {t(`construction.transportMethods.${report.transportMethod}`)}
        </Detail>
        <Detail label={t('construction.vehicleNo')}>{report.vehicleNo}</Detail>
        <Detail label={t('common.submittedAt')}>{formatDateTime(report.createdAt)}</Detail>
        <Detail label={t('common.rejectionReason')}>{report.rejectionReason}</Detail>
      </DetailList>
      <PhotoGallery title={t('common.photos')} photos={report.photos} />
      <Timeline
        history={report.history}
        statusLabels={t('construction.statuses', { returnObjects: true })}
      />
    </Dialog>
  );
}
