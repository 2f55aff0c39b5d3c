import type {
  OperatorContentReport,
  ReportTarget,
} from '@holgabun/contracts/aggregation/moderation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  dismissContentReport,
  removeChatMessage,
  removeReview,
  removeSharePost,
  resolveContentReport,
} from '../../api/moderation';
import { Contact } from '../../components/contact';
import { Detail, DetailList, DetailSection } from '../../components/details';
import { ConfirmButton } from '../../components/dialogs/confirm-button';
import { Dialog } from '../../components/dialogs/dialog';
import { ReasonButton } from '../../components/dialogs/reason-button';
import { PhotoGallery } from '../../components/photo-gallery';
import { UserSanctions } from '../../components/user-sanctions';
import { useFormatters } from '../../hooks/use-formatters';
import { ContentReportStatusBadge } from './content-report-status-badge';

function RemoveTargetButton({ targetType, targetId }: ReportTarget): ReactNode {
  const { t } = useTranslation();
  switch (targetType) {
    case 'share_post':
      return (
        <ReasonButton
          variant="destructive"
          texts={t('moderation.removePost', { returnObjects: true })}
          onConfirm={(request) => removeSharePost(targetId, request)}
        />
      );
    case 'chat_message':
      return (
        <ConfirmButton
          variant="destructive"
          texts={t('moderation.removeMessage', { returnObjects: true })}
          onConfirm={() => removeChatMessage(targetId)}
        />
      );
    case 'review':
      return (
        <ConfirmButton
          variant="destructive"
          texts={t('moderation.removeReview', { returnObjects: true })}
          onConfirm={() => removeReview(targetId)}
        />
      );
    case 'user':
      return null;
  }
}

/** Stays open after a decision, because a sanction can follow it. */
export function ContentReportDialog({
  report,
  onClose,
}: {
  report: OperatorContentReport;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const actions = (
    <>
      {!report.isTargetRemoved && (
        <RemoveTargetButton targetType={report.targetType} targetId={report.targetId} />
      )}
      {report.status === 'open' && (
        <>
          <ConfirmButton
            texts={t('moderation.dismiss', { returnObjects: true })}
            onConfirm={() => dismissContentReport(report.id)}
          />
          <ConfirmButton
            variant="primary"
            texts={t('moderation.resolve', { returnObjects: true })}
            onConfirm={() => resolveContentReport(report.id)}
          />
        </>
      )}
    </>
  );

  return (
    <Dialog
      title={t(`moderation.reasons.${report.reason}`)}
      badge={<ContentReportStatusBadge status={report.status} />}
      width="medium"
      actions={actions}
      onClose={onClose}
    >
      <DetailSection title={t(`recordTypes.${report.targetType}`)}>
        <blockquote className="whitespace-pre-line rounded-card bg-background p-4">
          {report.content}
        </blockquote>
        {report.isTargetRemoved && (
          <p className="mt-2 text-muted">{t('moderation.targetRemoved')}</p>
        )}
      </DetailSection>
      <PhotoGallery title={t('common.photos')} photos={report.photos} />
      <DetailList>
        <Detail label={t('moderation.reportedUser')}>
          <Contact userId={report.reportedUserId} name={report.reportedUserName} />
        </Detail>
        <Detail label={t('common.reporter')}>
          <Contact name={report.reporterName} />
        </Detail>
        <Detail label={t('moderation.note')}>{report.note}</Detail>
        <Detail label={t('common.submittedAt')}>{formatDateTime(report.createdAt)}</Detail>
        <Detail label={t('moderation.reviewedAt')}>
          {report.reviewedAt && formatDateTime(report.reviewedAt)}
        </Detail>
      </DetailList>
      <UserSanctions userId={report.reportedUserId} />
    </Dialog>
  );
}
