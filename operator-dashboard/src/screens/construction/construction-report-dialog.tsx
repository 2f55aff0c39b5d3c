import type { OperatorConstructionReport } from '@holgabun/contracts/construction/construction';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { acceptConstructionReport, rejectConstructionReport } from '../../api/construction';
import { Contact } from '../../components/contact';
import { Detail, DetailList } from '../../components/details';
import { ConfirmButton } from '../../components/dialogs/confirm-button';
import { Dialog } from '../../components/dialogs/dialog';
import { ReasonButton } from '../../components/dialogs/reason-button';
import { PhotoGallery } from '../../components/photo-gallery';
import { useCloseOnDecision } from '../../hooks/use-close-on-decision';
import { useFormatters } from '../../hooks/use-formatters';
import { ConstructionStatusBadge } from './construction-status-badge';

export function ConstructionReportDialog({
  report,
  onClose,
}: {
  report: OperatorConstructionReport;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatters();
  useCloseOnDecision(report.status, onClose);

  const actions = report.status === 'submitted' && (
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

  return (
    <Dialog
      title={report.reportNo}
      badge={<ConstructionStatusBadge status={report.status} />}
      width="medium"
      actions={actions}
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
    </Dialog>
  );
}
